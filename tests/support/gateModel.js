// The gate's promises, stated again without the app's rules, and checked after every action.
import assert from "node:assert/strict";

const blockersOf = ({ items }) => items.filter((item) => item.blocking && item.phase === "pre");
const unmetOf = (record) => blockersOf(record).filter((item) => item.status !== "done");
const text = JSON.stringify;
const contentOf = ({ events, ...record }) => text(record);
const butNotes = (record) =>
  contentOf({ ...record, release: { ...record.release, notes: null, updatedAt: null } });
const ALLOWED_MOVES =
  /^(prep>(decision|complete)|decision>(prep|deploy|complete)|deploy>(decision|monitoring|complete)|monitoring>complete)$/;

const checkHistory = ({ accepted, before, after }) => {
  for (const list of ["decisions", "events"]) {
    assert.equal(
      text(after[list].slice(0, before[list].length)),
      text(before[list]),
      `past ${list} changed`,
    );
  }
  const changed = contentOf(after) !== contentOf(before);
  assert.equal(
    after.events.length - before.events.length,
    changed ? 1 : 0,
    "not one event a change",
  );
  assert.ok(accepted || !changed, "a refused action changed the release");
  if (before.release.stage === "complete") {
    assert.equal(butNotes(after), butNotes(before), "a complete release changed");
  }
};

const checkBlockerTraces = (model, { before, after }) => {
  const remaining = blockersOf(after).map(({ id }) => id);
  const left = blockersOf(before).filter(({ id }) => !remaining.includes(id));
  const known = before.release.removedBlockers.length;
  const listed = after.release.removedBlockers;
  assert.equal(
    text(listed.slice(0, known)),
    text(before.release.removedBlockers),
    "a trace was lost",
  );
  assert.equal(
    text(listed.slice(known).map(({ title }) => title)),
    text(left.map(({ title }) => title)),
    "a blocker left without a trace",
  );
  if (left.length === 0) return;
  assert.equal(after.events.at(-1).detail.kind, "blockerRemoved");
  assert.ok(!model.reachedDecision || listed.at(-1).reason, "a blocker left without a reason");
};

const checkDecision = (model, { action, accepted, before, after }) => {
  const { stage } = before.release;
  const mayGo =
    unmetOf(before).length === 0 && ["decision", "deploy"].includes(stage) && !model.rolledBack;
  const allowed =
    !!action.fields.reason.trim() && (action.verdict === "go" ? mayGo : stage !== "complete");
  assert.ok(allowed || !accepted, `${action.verdict} was recorded where it may not be`);
  assert.ok(
    accepted || !allowed || !action.confirmed,
    `${action.verdict} was refused without cause`,
  );
  if (!accepted) return;
  const { snapshot } = after.decisions.at(-1);
  const seen = (items) =>
    text(items.map(({ id, status, blocking }) => [id, status, blocking]).sort());
  assert.equal(seen(snapshot.items), seen(before.items.filter(({ phase }) => phase === "pre")));
  assert.equal(text(snapshot.removedBlockers), text(before.release.removedBlockers));
  Object.assign(model, { verdict: action.verdict, outdated: false });
};

const checkStage = (model, { action, before, after }) => {
  const [from, to] = [before.release.stage, after.release.stage];
  const mayDeploy = model.verdict === "go" && !model.outdated && unmetOf(before).length === 0;
  if (action.type === "advance" && action.confirmed && from === "decision" && mayDeploy) {
    assert.equal(to, "deploy", "deploy was refused on a standing Go");
  }
  if (from === to) return;
  assert.match(`${from}>${to}`, ALLOWED_MOVES);
  assert.ok(to !== "deploy" || mayDeploy, "deploy was entered without a standing Go");
  if (to !== "complete") return;
  const stopped = model.rolledBack || model.verdict === "nogo";
  assert.ok(from === "monitoring" || stopped, "closed before its deploy with no No-Go");
  const looseEnds =
    model.verdict === "nogo" ||
    model.outdated ||
    after.items.some((item) => item.blocking && item.status !== "done");
  assert.ok(!looseEnds || after.release.closing.reason, "closed over open issues without a reason");
};

// `seen` counts the states that the stories reached.
export const createGateModel = (seen) => {
  let model;
  return {
    began() {
      model = { verdict: null, outdated: false, rolledBack: false, reachedDecision: false };
    },
    acted(step) {
      const { action, accepted, before, after } = step;
      checkHistory(step);
      checkBlockerTraces(model, step);
      if (action.type === "decide") checkDecision(model, step);
      if (action.type === "rollBack" && accepted) model.rolledBack = true;
      checkStage(model, step);

      const { stage, outcome, goOutdatedBy } = after.release;
      const was = new Map(blockersOf(before).map(({ id, status }) => [id, status]));
      const raised = blockersOf(after).some(
        ({ id, status }) => !was.has(id) || (was.get(id) === "done" && status !== "done"),
      );
      if (model.verdict === "go" && (raised || stage === "prep")) model.outdated = true;
      model.reachedDecision ||= stage !== "prep";

      assert.equal(goOutdatedBy.length > 0, model.outdated, "the Go's standing is wrong");
      const causes = goOutdatedBy.map(({ kind }) => kind);
      assert.ok(!causes.includes("unmet"), "the Go is outdated with no cause on record");
      assert.ok(stage !== "prep" || !model.outdated || causes.includes("backToPrep"));
      assert.equal(outcome === "rolledBack", model.rolledBack, "a rollback did not last");
      assert.ok(outcome !== "succeeded" || stage === "complete");
      assert.ok(
        !after.items.some((item) => item.blocking && item.status === "na"),
        "a blocker is n/a",
      );
      for (const key of [
        `${stage}/${outcome}`,
        model.outdated && `${stage}/outdated`,
        accepted && action.type,
      ]) {
        seen[key] = (seen[key] ?? 0) + 1;
      }
    },
  };
};
