// The lines of Markdown for each kind of thing in a release.
import { isDone } from "../../rules/checklist";
import { breaches, dueAt, isCheckpointOverdue, isPostdated } from "../../rules/monitoring";
import { briefOf, concernsThen } from "../../rules/snapshots";
import { detailOf } from "../../rules/timeline";
import { formatTime } from "../time";
import { changeText } from "../wording/changes";
import { eventChanges, eventHeadline } from "../wording/events";
import { concernGroups, removalText, tallyText } from "../wording/gate";
import { dotted, labelled, measureText, thresholdText } from "../wording/values";
import { bullet, bullets } from "./syntax";

export const when = (t, time) => time && formatTime(t, time, "zoned");

export const entry = (text, details) => [bullet(text), ...bullets(details, 1)];

export const concernLines = (t, concerns, depth) =>
  concernGroups(t, concerns, "zoned").flatMap(({ heading, lines }) => [
    bullet(heading, { depth }),
    ...bullets(lines, depth + 1),
  ]);

export const itemLines = (t, item, depth) => {
  const marks = dotted(
    t(`level.${item.level}`),
    item.blocking && t("field.blocking"),
    item.status === "na" && t("status.na"),
  );
  const details = [
    item.description,
    labelled(t, "doneAt", isDone(item) && when(t, item.doneAt)),
    labelled(t, "note", item.note),
  ];
  return [
    bullet(`${item.title} (${marks})`, { depth, checked: isDone(item) }),
    ...bullets(details, depth + 1),
  ];
};

export const decisionText = (t, { verdict, decider, decidedAt, version }) =>
  dotted(t(`outcome.${verdict}`), decider ?? t("decision.noDecider"), when(t, decidedAt), version);

export const decisionLines = (t, decision) => [
  ...entry(decisionText(t, briefOf(decision)), [
    labelled(t, "reason", decision.reason),
    !decision.snapshot && tallyText(t, decision),
  ]),
  ...concernLines(t, concernsThen(decision), 1),
];

export const removalLines = (t, removal) =>
  entry(dotted(removal.name, removalText(t, removal), when(t, removal.at)), [
    labelled(t, "reason", removal.reason),
  ]);

export const checkpointLines = (t, checkpoint, release, now) => {
  const line = dotted(
    checkpoint.label,
    t(`status.${checkpoint.status}`),
    isCheckpointOverdue(checkpoint, release, now) && t("monitoring.overdue"),
    t("monitoring.afterDeploy", { count: checkpoint.dueOffsetMin }),
    when(t, dueAt(checkpoint, release)),
  );
  return entry(line, [labelled(t, "note", checkpoint.note)]);
};

export const metricLines = (t, metric, latest, enteredBy) => {
  const value = latest ? measureText(latest.value, metric.unit) : t("monitoring.noReadings");
  const line = dotted(
    `${metric.name}: ${value}`,
    latest && breaches(metric, latest) && t("monitoring.breach"),
    thresholdText(t, metric),
    when(t, latest?.recordedAt),
    latest && isPostdated(latest, enteredBy) && t("monitoring.postdated"),
  );
  return entry(line, [labelled(t, "note", latest?.note)]);
};

export const eventLines = (t, event, outcome) => {
  const detail = detailOf(event);
  if (!detail) return [bullet(dotted(when(t, event.at), event.summary))];
  return [
    ...entry(dotted(when(t, event.at), eventHeadline(t, detail)), [
      ...eventChanges(t, detail, { outcome, timePattern: "zoned" }).map(changeText),
      ...detail.titles,
      detail.outdatesGo && t("timeline.outdatesGo"),
    ]),
    ...concernLines(t, detail.issues, 1),
  ];
};
