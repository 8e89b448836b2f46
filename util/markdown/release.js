import { isBlocker, itemsOfPhase, progressOf } from "../../rules/checklist";
import { concernsOf } from "../../rules/concerns";
import { latestDecision, outdatedCauses } from "../../rules/gate";
import { byDueTime, lastEntryTime, latestReading } from "../../rules/monitoring";
import { removedBlockersOf } from "../../rules/removals";
import { depthsOf, sectionsOf } from "../../rules/sections";
import { isComplete, shownOutcome } from "../../rules/stages";
import { PHASES } from "../../rules/values";
import { causeText } from "../wording/gate";
import { ALL_FACTS, factsOf, labelled } from "../wording/values";
import {
  checkpointLines,
  concernLines,
  decisionLines,
  decisionText,
  entry,
  eventLines,
  itemLines,
  metricLines,
  removalLines,
  when,
} from "./entries";
import { bullet, bullets, heading } from "./syntax";

// A complete release has its closing issues instead of the other kinds.
const SHOWN_WHEN_COMPLETE = ["otherVersion", "waivedBlocker", "changedSinceGo"];

const statusLines = (t, record, now) => {
  const { stage, rollback, closing } = record.release;
  const decision = latestDecision(record);
  const verdict = decision ? decisionText(t, decision) : t("outcome.none");
  return [
    ...entry(labelled(t, "verdict", verdict), [labelled(t, "reason", decision?.reason)]),
    ...entry(labelled(t, "outcome", t(`outcome.${shownOutcome(record)}`)), [
      labelled(t, "rollbackReason", rollback?.reason),
      labelled(t, "rolledBackAt", when(t, rollback?.at)),
      labelled(t, "criteriaThen", rollback?.criteria),
      labelled(t, "closingReason", closing?.reason),
    ]),
    ...concernLines(t, closing?.issues ?? [], 1),
    ...bullets([
      ...outdatedCauses(record).map((cause) => `${t("decision.outdated")}: ${causeText(t, cause)}`),
      labelled(t, "stage", t(`stage.${stage}`)),
      !record.items.some(isBlocker) && t("gate.noBlockers"),
      labelled(t, "sharedAt", when(t, now)),
    ]),
  ];
};

// A part with nothing in it is left out.
const part = (title, lines) => (lines.length > 0 ? [heading(2, title), lines.join("\n")] : []);

const phaseBlocks = (t, items, phase) => {
  const withProgress = (title, own) => `${title} (${t("item.progress", progressOf(own))})`;
  const ordered = itemsOfPhase(items, phase);
  const blocks = sectionsOf(ordered).flatMap((section, place) => {
    const title = section.label ?? (place > 0 && t("item.noSection"));
    const depths = depthsOf(section.items);
    const list = section.items.flatMap((item, index) => itemLines(t, item, depths[index]));
    return [...(title ? [heading(3, withProgress(title, section.items))] : []), list.join("\n")];
  });
  return blocks.length > 0
    ? [heading(2, withProgress(t(`phase.${phase}`), ordered)), ...blocks]
    : [];
};

// `decisions` are whole, with their snapshots, and `events` are oldest first.
export const releaseMarkdown = (t, record, { decisions, events, now }) => {
  const { release, items, checkpoints, metrics } = record;
  const facts = factsOf(t, release, ALL_FACTS, "zoned").filter(({ field }) => field !== "title");
  const concerns = concernsOf(
    record,
    { now },
    isComplete(record) ? SHOWN_WHEN_COMPLETE : undefined,
  );
  const outcome = shownOutcome(record);
  const listOf = (key, rows, linesOf) => part(t(key), rows.flatMap(linesOf));
  const blocks = [
    heading(1, release.title),
    statusLines(t, record, now).join("\n"),
    ...listOf("release.details", facts, ({ label, text }) => bullet(`${label}: ${text}`)),
    ...part(t("decision.concerns"), concernLines(t, concerns, 0)),
    ...PHASES.flatMap((phase) => phaseBlocks(t, items, phase)),
    ...listOf("decision.removedBlockers", removedBlockersOf(record), (row) => removalLines(t, row)),
    ...listOf("table.decisions", decisions, (row) => decisionLines(t, row)),
    ...listOf("table.checkpoints", byDueTime(checkpoints), (row) =>
      checkpointLines(t, row, release, now),
    ),
    ...listOf("table.metrics", metrics, (row) =>
      metricLines(t, row, latestReading(record, row, now), lastEntryTime(release, now)),
    ),
    ...listOf("segment.timeline", events, (row) => eventLines(t, row, outcome)),
  ];
  return `${blocks.join("\n\n")}\n`;
};
