// The lines of Markdown for each kind of thing in a release.
import { isDone } from "../../rules/checklist";
import {
  breaches,
  checkpointState,
  dueAt,
  isPostdated,
  lastEntryTime,
  latestReading,
  readingsOf,
} from "../../rules/monitoring";
import { briefOf, concernsThen } from "../../rules/snapshots";
import { shownVerdict } from "../../rules/stages";
import { detailOf } from "../../rules/timeline";
import { formatTime } from "../time";
import { changeText } from "../wording/changes";
import { eventChanges, eventHeadline } from "../wording/events";
import { concernGroups, removalText, tallyText } from "../wording/gate";
import { dotted, labelled, measureText, thresholdText, withColon } from "../wording/values";
import { bullet, bullets } from "./syntax";

export const when = (t, time) => time && formatTime(t, time, "zoned");

export const entry = (text, details) => [bullet(text), ...bullets(details, 1)];

export const factLines = (t, facts, depth) =>
  facts.map(({ field, label, text }) =>
    // The label of one of the user's own fields is the user's text too.
    field
      ? bullet(text, { depth, before: withColon(t, label) })
      : bullet(withColon(t, label, text)),
  );

export const concernLines = (t, concerns, depth) =>
  concernGroups(t, concerns, "zoned").flatMap(({ heading, lines }) => [
    bullet(heading, { depth }),
    ...bullets(lines, depth + 1),
  ]);

export const itemLines = (t, item, depth) => {
  const marks = dotted(
    t(`level.${item.level}`),
    item.blocking && t(`item.blocking.${item.phase}`),
    item.status === "na" && t("status.na"),
  );
  const details = [
    item.description,
    labelled(t, "doneAt", isDone(item) && when(t, item.doneAt)),
    labelled(t, "note", item.note),
  ];
  return [
    bullet(item.title, { depth, before: isDone(item) ? "[x] " : "[ ] ", after: ` (${marks})` }),
    ...bullets(details, depth + 1),
  ];
};

export const decisionText = (t, record, brief) =>
  dotted(
    t(`outcome.${shownVerdict(record, brief)}`),
    brief.decider ?? t("decision.noDecider"),
    when(t, brief.decidedAt),
    labelled(t, "version", brief.version),
  );

export const decisionLines = (t, record, decision) => {
  const brief = briefOf(decision);
  return [
    ...entry(decisionText(t, record, brief), [
      labelled(t, "reason", decision.reason),
      !decision.snapshot && tallyText(t, brief),
    ]),
    ...concernLines(t, concernsThen(decision), 1),
  ];
};

export const removalLines = (t, removal) =>
  entry(dotted(removal.name, removalText(t, removal), when(t, removal.at)), [
    labelled(t, "reason", removal.reason),
  ]);

export const checkpointLines = (t, checkpoint, release, now) => {
  const line = dotted(
    checkpoint.label,
    t(`status.${checkpointState(checkpoint, release, now)}`),
    t("monitoring.afterDeploy", { count: checkpoint.dueOffsetMin }),
    when(t, dueAt(checkpoint, release)),
  );
  return entry(line, [labelled(t, "note", checkpoint.note)]);
};

// The latest reading, and under it each earlier one that is a breach.
export const metricLines = (t, record, metric, now) => {
  const latest = latestReading(record, metric, now);
  const measure = ({ value }) => measureText(value, metric.unit);
  const line = dotted(
    withColon(t, metric.name, latest ? measure(latest) : t("monitoring.noReadings")),
    latest && breaches(metric, latest) && t("monitoring.breach"),
    thresholdText(t, metric),
    when(t, latest?.recordedAt),
    latest && isPostdated(latest, lastEntryTime(record.release, now)) && t("monitoring.postdated"),
  );
  const earlier = readingsOf(record.readings, metric)
    .filter((reading) => reading !== latest && breaches(metric, reading))
    .map((one) => labelled(t, "earlierBreach", dotted(measure(one), when(t, one.recordedAt))));
  return entry(line, [labelled(t, "note", latest?.note), ...earlier]);
};

export const eventLines = (t, event, outcome) => {
  const detail = detailOf(event);
  if (!detail) return [bullet(dotted(when(t, event.at), event.summary))];
  return [
    ...entry(dotted(when(t, event.at), eventHeadline(t, detail)), [
      ...eventChanges(t, detail, { outcome, timePattern: "zoned" }).map((change) =>
        changeText(t, change),
      ),
      ...detail.titles,
      detail.outdatesGo && t("timeline.outdatesGo"),
    ]),
    ...concernLines(t, detail.issues, 1),
  ];
};
