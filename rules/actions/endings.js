// Rolling a release back, and closing it.
import { changesBetween } from "../changes";
import { concernsAt, concernsOf, kindsAt, needsReasonAt } from "../concerns";
import { WAIVER_KINDS } from "../concernTable";
import { isRolledBack, latestVerdict } from "../gate";
import { readInput, requireAnswer, requirePast, rollbackInput } from "../inputs";
import { Refusal } from "../refusals";
import { canCloseUndeployed, canRollBack, nextStep, shownOutcome } from "../stages";
import { decide } from "./decisions";

const CALL_FOR_A_ROLLBACK = ["standingNoGo", "breach"];
const KEPT_BY_A_ROLLBACK = [
  ...kindsAt("close"),
  ...WAIVER_KINDS,
  "deployedBeforeGo",
  "changedSinceGo",
];

export const rollBack = (record, action, { now }) => {
  if (!canRollBack(record)) throw new Refusal("wrongStage");
  const fields = readInput(rollbackInput, { rolledBackAt: now, ...action.fields });
  requirePast(fields, "rolledBackAt", now);
  const { reason, decider, rolledBackAt: at } = fields;
  const { version, rollbackCriteria: criteria } = record.release;
  const rolledBack = { ...record, release: { ...record.release, outcome: "rolledBack" } };
  const issues = concernsOf(rolledBack, { now, recoveredToo: true }, KEPT_BY_A_ROLLBACK);
  const told = ["decider", "rolledBackAt", "version", "rollbackCriteria"];
  const changes = changesBetween(null, { ...record.release, ...fields }, told);
  return {
    release: {
      outcome: "rolledBack",
      rollback: { reason, criteria, at, decider, version, issues },
    },
    detail: { kind: "rolledBack", reason, changes, issues },
  };
};

// `asks` adds to what the question asks for.
const closing = (record, action, now, asks) => {
  const { release } = record;
  const undeployed = canCloseUndeployed(record);
  if (!undeployed && nextStep(record) !== "close") throw new Refusal("wrongStage");
  const issues = concernsAt("close", record, { now, undeployed });
  const ordinaryOutcome = undeployed ? "nogo" : "succeeded";
  const patch = {
    stage: "complete",
    outcome: isRolledBack(record) ? release.outcome : ordinaryOutcome,
    completedAt: now,
  };
  const reason = requireAnswer(action, undeployed ? "closeUndeployed" : "close", {
    concerns: issues,
    // A rollback's own reason serves.
    needsReason: !isRolledBack(record) && needsReasonAt("close", issues),
    outcome: shownOutcome({ ...record, release: { ...release, ...patch, closing: { issues } } }),
    offersRollback:
      canRollBack(record) && issues.some(({ kind }) => CALL_FOR_A_ROLLBACK.includes(kind)),
    // The app brought the question up by itself, so its main answer is to keep the release open.
    unasked: action.unasked,
    ...asks,
  });
  const changes = [
    ...changesBetween(release, patch, ["stage"]),
    ...changesBetween(null, patch, ["outcome"]),
  ];
  return {
    release: { ...patch, closing: { reason, issues } },
    detail: { kind: "closed", reason, issues, changes },
  };
};

// One reason records the No-Go and closes the release, in one event.
const callOff = (record, action, context) => {
  const asks = { needsReason: true, recordsNoGo: true, decider: record.release.owner };
  const { release, detail } = closing(record, action, context.now, asks);
  const noGo = decide(record, { verdict: "nogo", fields: action }, context);
  const changes = [{ field: "verdict", to: "nogo" }, ...noGo.detail.changes, ...detail.changes];
  return { ...noGo, release, detail: { ...detail, changes, decisionId: noGo.detail.decisionId } };
};

export const close = (record, action, context) =>
  canCloseUndeployed(record) && latestVerdict(record) !== "nogo"
    ? callOff(record, action, context)
    : closing(record, action, context.now);
