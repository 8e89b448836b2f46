// Two promises about the record: what happened stays, and every place tells the same story.
import assert from "node:assert/strict";
import { cardOf } from "../../rules/cards";
import { concernsAt, concernsOf } from "../../rules/concerns";
import { shownOutcome, shownVerdict } from "../../rules/stages";
import { alarmsOf, gateState } from "../../rules/status";
import { releaseMarkdown } from "../../util/markdown/release";
import { decisionSummary } from "../../util/summaries";
import { t } from "./desks";
import { ALARMS, LASTING, same } from "./gateChecks";
import { concernsIn, goIn } from "./gateModel";

const kindsOf = (concerns) => concerns.map(({ kind }) => kind).sort();

const wouldEndGreen = (record, now) =>
  record.release.outcome === "go" &&
  concernsAt("close", record, { now }).length + concernsOf(record, { now }, LASTING).length === 0;

// For a No-Go, a rollback, or a removal that needed a reason.
export const checkNothingCleared = (before, after, now) => {
  // Before the deploy, a No-Go withdraws the Go, and nothing has rested on it.
  const aboutTheGo =
    before.release.enteredDeploy || after.decisions.length === before.decisions.length;
  const kinds = [
    "breach",
    ...(aboutTheGo ? ["outdatedGo", "otherVersion", "deployedBeforeGo"] : []),
  ];
  const [was, is] = [before, after].map((record) =>
    concernsOf(record, { now }, kinds).map((one) => JSON.stringify(one)),
  );
  same(
    was.filter((concern) => !is.includes(concern)),
    [],
    "concerns that left the record",
  );
  assert.ok(wouldEndGreen(before, now) || !wouldEndGreen(after, now), "the ending turned green");
};

// The heading of a kind, whatever its count.
const isNamedIn = (text, kind) =>
  [1, 2].some((count) => text.includes(t(`concern.${kind}`, { count }).replace(/^\d/, "")));

export const checkAgreement = (model, { record, outline, decisions }, now) => {
  const card = cardOf(outline, now);
  const alarms = kindsOf(concernsIn(model, now)).filter((kind) =>
    (model.closedAs ? LASTING : ALARMS).includes(kind),
  );
  same([kindsOf(alarmsOf(record, now)), [...card.alarms].sort()], [alarms, alarms], "the chips");
  if (!model.decision) return;

  const [head] = releaseMarkdown(t, record, { decisions: [], events: [], now }).split("\n## ");
  const summaryOf = (decision) => decisionSummary(t, record, decision, now);
  for (const text of [head, summaryOf(decisions.at(-1))]) {
    same(
      alarms.filter((kind) => !isNamedIn(text, kind)),
      [],
      `what is missing from:\n${text}`,
    );
  }
  if (!model.lastGo) return;

  const go = decisions.findLast(({ verdict }) => verdict === "go");
  const state = goIn(model);
  const words = t(`outcome.${state}`);
  same(shownVerdict(record, go), state, "the Go's card");
  same(summaryOf(go).split(": ")[0], words, "the first line of the Go's summary");
  same(head.match(/Verdict: (.*?) · /)[1], go === decisions.at(-1) ? words : "No-Go", "the head");
  const shown = [shownOutcome(record), card.outcome, gateState(record, now), ...card.reasons];
  const live = shown.filter((word) => /^(go|goStands.*|awaitsDeploy)$/.test(word));
  same(
    live.length > 0,
    state === "go" && !model.closedAs,
    `whether the Go reads as live (${live})`,
  );
};
