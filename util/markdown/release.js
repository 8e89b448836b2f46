import { itemsOfPhase, progressOf } from "../../rules/checklist";
import { beyond, concernsOf } from "../../rules/concerns";
import { latestDecision, outdatedCauses } from "../../rules/gate";
import { byDueTime } from "../../rules/monitoring";
import { removalsOf } from "../../rules/removals";
import { ancestorsIn, sectionsOf } from "../../rules/sections";
import { isComplete, shownOutcome } from "../../rules/stages";
import { alarmsOf, endingConcerns, GATE_ALARMS, lacksBlockingItems } from "../../rules/status";
import { PHASES } from "../../rules/values";
import { causeText } from "../wording/gate";
import { endingFacts, labelled, releaseFacts, withColon } from "../wording/values";
import {
  checkpointLines,
  concernLines,
  decisionLines,
  decisionText,
  entry,
  eventLines,
  factLines,
  itemLines,
  metricLines,
  removalLines,
  when,
} from "./entries";
import { bullet, bullets, heading } from "./syntax";

// A complete release has its closing issues instead of the other kinds.
const SHOWN_WHEN_COMPLETE = [...GATE_ALARMS, "changedSinceGo"];

// Each concern stands once: under the outcome, as an alarm in the head, or with the rest below.
const concernsByPlace = (record, now) => {
  const ending = endingConcerns(record);
  const alarms = beyond(ending, alarmsOf(record, now));
  const all = concernsOf(record, { now }, isComplete(record) ? SHOWN_WHEN_COMPLETE : undefined);
  return { ending, alarms, rest: beyond([...ending, ...alarms], all) };
};

const headLines = (t, record, { ending, alarms }, now) => {
  const { release } = record;
  const decision = latestDecision(record);
  const verdict = decision ? decisionText(t, record, decision) : t("outcome.none");
  const causes = outdatedCauses(record).map((cause) => causeText(t, cause));
  return [
    ...entry(labelled(t, "verdict", verdict), [labelled(t, "reason", decision?.reason)]),
    bullet(labelled(t, "outcome", t(`outcome.${shownOutcome(record)}`))),
    ...factLines(t, endingFacts(t, release, "zoned"), 1),
    ...concernLines(t, ending, 1),
    ...bullets(causes.map((cause) => withColon(t, t("decision.outdated"), cause))),
    ...concernLines(t, alarms, 0),
    ...bullets([
      labelled(t, "stage", t(`stage.${release.stage}`)),
      lacksBlockingItems(record) && t("gate.noBlockers"),
      labelled(t, "sharedAt", when(t, now)),
    ]),
  ];
};

// A part with nothing in it is left out.
const part = (title, lines) => (lines.length > 0 ? [heading(2, title), lines.join("\n")] : []);

const phaseBlocks = (t, items, phase) => {
  const withProgress = (title, own) => `${title} (${t("item.progress", progressOf(own))})`;
  const ordered = itemsOfPhase(items, phase);
  const depthOf = ({ id }) => ancestorsIn(ordered).get(id).length;
  const blocks = sectionsOf(ordered).flatMap((section, place) => {
    const title = section.label ?? (place > 0 && t("item.noSection"));
    const list = section.items.flatMap((item) => itemLines(t, item, depthOf(item)));
    return [...(title ? [heading(3, withProgress(title, section.items))] : []), list.join("\n")];
  });
  return blocks.length > 0
    ? [heading(2, withProgress(t(`phase.${phase}`), ordered)), ...blocks]
    : [];
};

// `decisions` are whole, with their snapshots, and `events` are oldest first.
export const releaseMarkdown = (t, record, { decisions, events, now }) => {
  const { release, items, checkpoints, metrics } = record;
  const facts = releaseFacts(t, release, "zoned").filter(({ field }) => field !== "title");
  const concerns = concernsByPlace(record, now);
  const outcome = shownOutcome(record);
  const listOf = (key, rows, linesOf) => part(t(key), rows.flatMap(linesOf));
  const blocks = [
    heading(1, release.title),
    headLines(t, record, concerns, now).join("\n"),
    ...listOf("table.decisions", decisions, (row) => decisionLines(t, record, row)),
    ...part(t("release.details"), factLines(t, facts, 0)),
    ...part(t("decision.concerns"), concernLines(t, concerns.rest, 0)),
    ...PHASES.flatMap((phase) => phaseBlocks(t, items, phase)),
    ...listOf("decision.removedBlockers", removalsOf(record), (row) => removalLines(t, row)),
    ...listOf("table.checkpoints", byDueTime(checkpoints), (row) =>
      checkpointLines(t, row, release, now),
    ),
    ...listOf("table.metrics", metrics, (row) => metricLines(t, record, row, now)),
    ...listOf("segment.timeline", events, (row) => eventLines(t, row, outcome)),
  ];
  return `${blocks.join("\n\n")}\n`;
};
