import { isDone, itemsOfPhase } from "../../rules/checklist";
import {
  changesSinceGo,
  latestDecision,
  outdatedCauses,
  removedBlockersOf,
} from "../../rules/gate";
import { breaches, byDueTime, dueAt, readingsOf } from "../../rules/monitoring";
import { shownOutcome } from "../../rules/stages";
import { PHASES } from "../../rules/values";
import { bullet, heading, subBullet } from "./syntax";
import { formatTime } from "../time";
import {
  ALL_FACTS,
  describeChange,
  eventChanges,
  eventHeadline,
  factsOf,
  findingText,
  measureText,
  removalText,
  thresholdText,
} from "../wording";

const dotted = (...parts) => parts.filter(Boolean).join(" · ");
const when = (t, time) => formatTime(t, time, "zoned");
const labelled = (t, field, text) => `${t(`field.${field}`)}: ${text}`;
const noted = (t, field, text) => (text ? [subBullet(labelled(t, field, text))] : []);
const issueLines = (t, issues) => issues.map((issue) => subBullet(findingText(t, "issue", issue)));

const changeText = (t, change) => {
  const { label, from, to } = describeChange(t, change, "zoned");
  return from === null ? `${label}: ${to}` : `${label}: ${from} → ${to ?? t("common.none")}`;
};

const decisionText = (t, { verdict, decider, decidedAt, snapshot }) =>
  dotted(t(`outcome.${verdict}`), decider, when(t, decidedAt), snapshot?.release.version);

const statusLines = (t, record) => {
  const { stage, rollback, closing } = record.release;
  const decision = latestDecision(record);
  const lines = [
    bullet(labelled(t, "verdict", decision ? decisionText(t, decision) : t("outcome.none"))),
    bullet(labelled(t, "outcome", t(`outcome.${shownOutcome(record)}`))),
    ...outdatedCauses(record).map((cause) =>
      bullet(`${t("decision.outdated")}: ${findingText(t, "cause", cause)}`),
    ),
    bullet(labelled(t, "stage", t(`stage.${stage}`))),
  ];
  if (rollback) {
    lines.push(
      bullet(labelled(t, "rollbackReason", rollback.reason)),
      subBullet(when(t, rollback.at)),
      ...noted(t, "criteriaThen", rollback.criteria),
    );
  }
  if (closing?.reason) {
    lines.push(
      bullet(labelled(t, "closingReason", closing.reason)),
      ...issueLines(t, closing.issues),
    );
  }
  return lines;
};

const itemLines = (t, item) => {
  const marks = dotted(
    t(`level.${item.level}`),
    item.blocking && t("field.blocking"),
    item.status === "na" && "N/A",
  );
  return [
    bullet(`${item.title} (${marks})`, { checked: isDone(item) }),
    ...(item.description ? [subBullet(item.description)] : []),
  ];
};

const decisionLines = (t, decision) => [
  bullet(decisionText(t, decision)),
  ...noted(t, "reason", decision.reason),
  subBullet(t("decision.openRequired", { count: decision.openRequiredCount })),
];

const removalLines = (t, entry) => [
  bullet(dotted(entry.title, removalText(t, entry), when(t, entry.at))),
  ...noted(t, "reason", entry.reason),
];

const checkpointLines = (t, checkpoint, release) => {
  const due = dueAt(checkpoint, release);
  const offset = t("monitoring.afterDeploy", { count: checkpoint.dueOffsetMin });
  return [
    bullet(dotted(checkpoint.label, t(`status.${checkpoint.status}`), offset, due && when(t, due))),
    ...noted(t, "note", checkpoint.note),
  ];
};

const metricLines = (t, metric, readings) => {
  const [latest] = readingsOf(readings, metric);
  const value = latest ? measureText(latest.value, metric.unit) : t("monitoring.noReadings");
  const breach = latest && breaches(metric, latest) && t("monitoring.breach");
  const at = latest && when(t, latest.recordedAt);
  return [
    bullet(dotted(`${metric.name}: ${value}`, breach, thresholdText(t, metric), at)),
    ...noted(t, "note", latest?.note),
  ];
};

const eventLines = (t, { at, summary, detail }) => {
  if (!detail) return [bullet(dotted(when(t, at), summary))];
  return [
    bullet(dotted(when(t, at), eventHeadline(t, detail))),
    ...eventChanges(detail).map((change) => subBullet(changeText(t, change))),
    ...noted(t, "reason", detail.reason),
    ...issueLines(t, detail.issues),
  ];
};

// `events` are oldest first. A section with nothing in it is left out.
export const releaseMarkdown = (t, record, events) => {
  const { release, items, decisions, checkpoints, metrics, readings } = record;
  const facts = factsOf(t, release, ALL_FACTS, "zoned").filter(({ field }) => field !== "title");
  const sections = [
    ["release.details", facts.map(({ label, text }) => bullet(`${label}: ${text}`))],
    ["decision.changedSinceGo", changesSinceGo(record).map((c) => bullet(changeText(t, c)))],
    ...PHASES.map((phase) => [
      `phase.${phase}`,
      itemsOfPhase(items, phase).flatMap((item) => itemLines(t, item)),
    ]),
    ["decision.removedBlockers", removedBlockersOf(record).flatMap((e) => removalLines(t, e))],
    ["table.decisions", decisions.flatMap((decision) => decisionLines(t, decision))],
    ["table.checkpoints", byDueTime(checkpoints).flatMap((c) => checkpointLines(t, c, release))],
    ["table.metrics", metrics.flatMap((metric) => metricLines(t, metric, readings))],
    ["segment.timeline", events.flatMap((event) => eventLines(t, event))],
  ];
  const blocks = sections
    .filter(([, lines]) => lines.length > 0)
    .flatMap(([title, lines]) => [heading(2, t(title)), lines.join("\n")]);
  return `${[heading(1, release.title), statusLines(t, record).join("\n"), ...blocks].join("\n\n")}\n`;
};
