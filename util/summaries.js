// A decision or a rollback in a few lines of plain text, for a chat.
import { beyond, concernsOf } from "../rules/concerns";
import { latestDecision } from "../rules/gate";
import { briefOf, concernsThen } from "../rules/snapshots";
import { shownVerdict } from "../rules/stages";
import { alarmKindsOf, endingConcerns } from "../rules/status";
import { formatTime } from "./time";
import { concernGroups, tallyText } from "./wording/gate";
import { dotted, labelled, referenceOf, withColon } from "./wording/values";

const MOST_NAMED = 5;

const concernLines = (t, concerns) =>
  concernGroups(t, concerns, "zoned").map(({ heading, lines }) => {
    const named = lines.length > MOST_NAMED ? [...lines.slice(0, MOST_NAMED), "…"] : lines;
    return named.length > 0 ? withColon(t, heading, named.join("; ")) : heading;
  });

// A summary is read as news, so it adds what has become irregular beyond the concerns `named`.
const laterLines = (t, record, named, now) => {
  const present = concernsOf(record, { now }, [...alarmKindsOf(record), "changedSinceGo"]);
  const lines = concernLines(t, beyond(named, present));
  return lines.length > 0 ? [t("decision.sinceThen"), ...lines] : [];
};

const timeLine = (t, field, time) => labelled(t, field, formatTime(t, time, "zoned"));

const summary = (t, outcome, release, lines) =>
  [withColon(t, t(`outcome.${outcome}`), `${release.title} (${referenceOf(release)})`), ...lines]
    .filter(Boolean)
    .join("\n");

export const decisionSummary = (t, record, decision, now) => {
  // Without a snapshot, the version of that moment is unknown.
  const release = decision.snapshot?.release ?? { ...record.release, version: null };
  const concerns = concernsThen(decision);
  return summary(t, shownVerdict(record, decision), release, [
    labelled(t, "decider", decision.decider ?? t("decision.noDecider")),
    timeLine(t, "decidedAt", decision.decidedAt),
    decision.verdict === "go" && timeLine(t, "scheduledAt", release.scheduledAt),
    labelled(t, "reason", decision.reason),
    ...(decision.snapshot ? concernLines(t, concerns) : [tallyText(t, briefOf(decision))]),
    ...(decision.id === latestDecision(record).id ? laterLines(t, record, concerns, now) : []),
  ]);
};

export const rollbackSummary = (t, record, now) => {
  const { rollback } = record.release;
  const last = latestDecision(record);
  const verdict = last && dotted(t(`outcome.${shownVerdict(record, last)}`), last.decider);
  const concerns = endingConcerns(record);
  return summary(t, "rolledBack", { ...record.release, version: rollback.version }, [
    labelled(t, "decider", rollback.decider),
    timeLine(t, "rolledBackAt", rollback.at),
    labelled(t, "reason", rollback.reason),
    labelled(t, "criteriaThen", rollback.criteria),
    last && withColon(t, t("decision.last"), verdict),
    ...concernLines(t, concerns),
    ...laterLines(t, record, concerns, now),
  ]);
};
