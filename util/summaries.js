// A decision or a rollback in a few lines of plain text, for a chat.
import { concernsAt, concernsOf } from "../rules/concerns";
import { latestDecision } from "../rules/gate";
import { concernsThen } from "../rules/snapshots";
import { formatTime } from "./time";
import { concernGroups, tallyText } from "./wording/gate";
import { dotted, labelled, referenceOf } from "./wording/values";

const MOST_NAMED = 5;

const concernLines = (t, concerns) =>
  concernGroups(t, concerns, "zoned").map(({ heading, lines }) => {
    const named = lines.length > MOST_NAMED ? [...lines.slice(0, MOST_NAMED), "…"] : lines;
    return named.length > 0 ? `${heading}: ${named.join("; ")}` : heading;
  });

const summary = (t, outcome, release, lines) =>
  [`${t(`outcome.${outcome}`)}: ${release.title} (${referenceOf(release)})`, ...lines]
    .filter(Boolean)
    .join("\n");

// Without a snapshot, the version of that moment is unknown.
export const decisionSummary = (t, release, decision) =>
  summary(t, decision.verdict, decision.snapshot?.release ?? { ...release, version: null }, [
    labelled(t, "decider", decision.decider ?? t("decision.noDecider")),
    labelled(t, "decidedAt", formatTime(t, decision.decidedAt, "zoned")),
    labelled(t, "reason", decision.reason),
    ...(decision.snapshot ? concernLines(t, concernsThen(decision)) : [tallyText(t, decision)]),
  ]);

export const rollbackSummary = (t, record, now) => {
  const { rollback, closing } = record.release;
  const last = latestDecision(record);
  return summary(t, "rolledBack", record.release, [
    labelled(t, "rolledBackAt", formatTime(t, rollback.at, "zoned")),
    labelled(t, "reason", rollback.reason),
    labelled(t, "criteriaThen", rollback.criteria),
    last && `${t("decision.last")}: ${dotted(t(`outcome.${last.verdict}`), last.decider)}`,
    ...concernLines(t, [
      ...(closing?.issues ?? concernsAt("close", record, { now })),
      ...concernsOf(record, { now }, ["waivedBlocker"]),
    ]),
  ]);
};
