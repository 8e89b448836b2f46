// What each action must do to the model: { refused }, { unchanged }, or whether it `asks` and
// `needsReason`, with `apply(record, reason)`, after which `kept()` gives the concerns on its record.
// The app's record only supplies the ids that it chose.
import assert from "node:assert/strict";
import {
  columnAt,
  concernsIn,
  decidingBegan,
  goStands,
  howRemoved,
  isBlocker,
  isNeeded,
  isOver,
  mayRollBack,
  minuteOf,
  theGo,
} from "./gateModel";

const REFUSED = { refused: true };
const UNCHANGED = { unchanged: true };
const differs = (row, fields) =>
  Object.keys(fields).some((key) => JSON.stringify(row[key]) !== JSON.stringify(fields[key]));
const byId = (rows, id) => rows.find((row) => row.id === id);

const moveTo = (model, stage) => {
  model.stage = stage;
  model.visited.add(stage);
};

// Any change to the list, as pairs of an item before and after, either of which may be null.
const changeItems = (model, pairs, at) => {
  const removed = pairs.filter(([then, now]) => howRemoved(model, then, now));
  const raised = pairs.some(
    ([then, now]) =>
      isBlocker(now) && (!isBlocker(then) || (then.status === "done" && now.status !== "done")),
  );
  const outdates = raised && goStands(model);
  const needsReason = removed.length > 0 && decidingBegan(model);
  return {
    unchanged: pairs.length === 0,
    titles: pairs.map(([then, now]) => (now ?? then).title),
    touchesBlocker: pairs.some(([then, now]) => then?.blocking || now?.blocking),
    removes: removed.length,
    removesBlocking: removed.filter(([then]) => then.blocking).length,
    outdates,
    needsReason,
    asks: outdates || needsReason || pairs.some(([, now]) => !now),
    apply: (record, reason) => {
      const gone = pairs.map(([then]) => then);
      model.items = model.items.filter((item) => !gone.includes(item));
      model.items.push(...pairs.flatMap(([, now]) => now ?? []));
      model.outdated ||= raised && !!theGo(model);
      for (const [then, now] of removed) {
        const open = then.status !== "done";
        const how = howRemoved(model, then, now);
        model.removals.push({ ...then, itemId: then.id, how, reason, at, open, everOpen: open });
      }
    },
  };
};

// A new item takes over the removals of one deleted item of its title and section. Which of
// several is the app's choice.
const takeOver = (model, added, record) => {
  const orphansFor = (item) =>
    model.removals.filter(
      (removal) =>
        removal === model.removals.findLast(({ itemId }) => itemId === removal.itemId) &&
        !byId(model.items, removal.itemId) &&
        removal.title === item.title &&
        removal.section === item.section,
    );
  const listed = record.release.removedBlockers;
  for (const item of added) {
    const orphan = orphansFor(item).find(({ place }) => listed[place].itemId === item.id);
    if (!orphan) continue;
    item.sourceTemplateId = orphan.sourceTemplateId;
    item.typedAgain = true;
    model.removals = model.removals.map((removal) =>
      removal.itemId === orphan.itemId ? { ...removal, itemId: item.id } : removal,
    );
  }
  const others = added.filter(({ typedAgain }) => !typedAgain);
  assert.equal(others.flatMap(orphansFor).length, 0, "a blocker typed in again is still deleted");
};

export const OPEN = { status: "open", doneAt: null, note: null };

const addItems = (model, inputs, now) => {
  const added = inputs.map((input) => ({ ...OPEN, sourceTemplateId: null, ...input }));
  const pairs = added.map((item) => [null, item]);
  const change = changeItems(model, pairs, now);
  const apply = (record) => {
    const made = record.items.filter(({ id }) => !byId(model.items, id));
    added.forEach((item, index) => (item.id = made[index].id));
    change.apply();
    takeOver(model, added, record);
  };
  return { ...change, apply };
};

const mark = (model, item, status, now) =>
  changeItems(model, [[item, { ...item, status, doneAt: status === "done" ? now : null }]], now);

const recordDecision = (model, verdict, at) => {
  model.decision = { verdict, at, fields: model.fields, items: [...model.items] };
  if (verdict === "go") model.lastGo = model.decision;
  if (verdict === "go" || !model.visited.has("deploy")) model.outdated = false;
};

const close = (model, action, now) => {
  const stopped = ["prep", "decision"].includes(model.stage) && !model.rolledBack;
  const decides = stopped && model.decision?.verdict !== "nogo";
  if (!model.rolledBack && !stopped && model.stage !== "monitoring") return REFUSED;
  const column = columnAt("close", model, now);
  let outcome = column.concerns.length > 0 ? "succeededWithIssues" : "succeeded";
  if (stopped) outcome = model.visited.has("deploy") ? "stoppedDuringDeploy" : "closedUndeployed";
  if (model.rolledBack) outcome = "rolledBack";
  const alarming = column.concerns.some(({ kind }) => kind === "standingNoGo" || kind === "breach");
  return {
    ...column,
    outcome,
    decides,
    needsReason: decides || (column.needsReason && !model.rolledBack),
    offersRollback: alarming && mayRollBack(model),
    apply: () => {
      if (decides) recordDecision(model, "nogo", now);
      moveTo(Object.assign(model, { closedAs: outcome }), "complete");
    },
  };
};

const saveRow = (list) => (model, action) => {
  const old = byId(model[list], action.id);
  const add = (record) => model[list].push({ ...action.fields, id: record[list].at(-1).id });
  if (!old) return { apply: add };
  return {
    unchanged: !differs(old, action.fields),
    apply: () => Object.assign(old, action.fields),
  };
};

const deleteRow = (list) => (model, action) => ({
  asks: true,
  apply: () => {
    model[list] = model[list].filter(({ id }) => id !== action.id);
    model.readings = model.readings.filter(({ metricId }) => metricId !== action.id);
  },
});

const NOT_KEPT_BY_A_ROLLBACK = ["breach", "openRequired", "noRollbackCriteria", "staleGo"];

const ACTIONS = {
  addItem: (model, { fields }, now) => addItems(model, [fields], now),
  pasteItems: (model, { items }, now) => addItems(model, items, now),
  cycleItem: (model, { itemId }, now) => {
    const item = byId(model.items, itemId);
    const next = { open: "done", done: isNeeded(item) ? "open" : "na", na: "open" };
    return mark(model, item, next[item.status], now);
  },
  markNotApplicable: (model, { itemId }, now) => {
    const item = byId(model.items, itemId);
    if (isNeeded(item)) return REFUSED;
    return item.status === "na" ? UNCHANGED : mark(model, item, "na", now);
  },
  // There is no ticking in bulk, whatever an edit carries.
  editItems: (model, { itemIds, fields: { status, ...fields } }, now) => {
    const edited = model.items.filter((item) => itemIds.includes(item.id) && differs(item, fields));
    const pairs = edited.map((item) => [item, { ...item, ...fields }]);
    for (const [, item] of pairs) if (isNeeded(item) && item.status === "na") item.status = "open";
    return changeItems(model, pairs, now);
  },
  deleteItems: (model, { itemIds }, now) => {
    const pairs = itemIds.map((id) => [byId(model.items, id), null]);
    return changeItems(model, pairs, now);
  },
  // The model keeps no order, so it cannot tell whether the item moves.
  moveItem: (model, { itemId }, now) => {
    const item = byId(model.items, itemId);
    return { ...changeItems(model, [[item, item]], now), mayChangeNothing: true };
  },

  editDetails: (model, { fields }) => ({
    unchanged: !differs(model.fields, fields),
    refused: !!model.closedAs && differs(model.fields, { ...fields, notes: model.fields.notes }),
    apply: () => (model.fields = { ...model.fields, ...fields }),
  }),
  correctDeployTime: (model, { fields: { deployedAt } }, now) => ({
    unchanged: deployedAt === model.deployedAt,
    refused:
      model.stage !== "monitoring" ||
      (deployedAt !== model.deployedAt && minuteOf(deployedAt) > minuteOf(now)),
    asks: minuteOf(deployedAt) < minuteOf(model.lastGo?.at),
    apply: () => (model.deployedAt = deployedAt),
  }),

  decide: (model, { verdict, fields }, now) => {
    const mayGo = ["decision", "deploy"].includes(model.stage) && !model.rolledBack;
    if (!fields.reason.trim() || (verdict === "go" && !mayGo)) return REFUSED;
    const apply = () => {
      recordDecision(model, verdict, now);
      if (verdict === "nogo" && model.stage === "deploy" && !model.rolledBack)
        moveTo(model, "decision");
    };
    const decider = verdict === "go" ? fields.decider : undefined;
    const kept = () =>
      model.visited.has("deploy")
        ? concernsIn(model, now, { decider }).filter(({ kind }) => kind !== "standingNoGo")
        : columnAt("go", model, now, decider).concerns;
    return {
      ...(verdict === "go" && columnAt("go", model, now, decider)),
      decides: true,
      apply,
      kept,
    };
  },
  advance: (model, action, now) => {
    if (action.from !== model.stage) return UNCHANGED;
    if (model.rolledBack || model.stage === "monitoring") return close(model, action, now);
    if (model.stage === "prep") return { apply: () => moveTo(model, "decision") };
    if (model.stage === "deploy") {
      const apply = () => {
        model.shippedVersions.push(model.fields.version);
        moveTo(Object.assign(model, { deployedAt: now }), "monitoring");
      };
      return { ...columnAt("markDeployed", model, now), apply };
    }
    if (!model.decision) return REFUSED;
    return { ...columnAt("startDeploy", model, now), apply: () => moveTo(model, "deploy") };
  },
  backToPrep: (model) => ({
    refused: model.stage !== "decision" || model.rolledBack,
    asks: goStands(model),
    outdates: goStands(model),
    apply: () => {
      model.outdated ||= !!theGo(model);
      moveTo(model, "prep");
    },
  }),
  rollBack: (model, { fields }, now) => ({
    refused: !mayRollBack(model) || !fields.reason.trim(),
    apply: () => {
      model.rolledBack = true;
      model.shippedVersions.push(model.fields.version);
    },
    kept: () => [
      ...concernsIn(model, now).filter(({ kind }) => !NOT_KEPT_BY_A_ROLLBACK.includes(kind)),
      ...model.metrics
        .filter((metric) =>
          model.readings.some((one) => one.metricId === metric.id && isOver(metric, one)),
        )
        .map(({ name }) => ({ kind: "breach", about: name })),
    ],
  }),
  close,

  saveCheckpoint: saveRow("checkpoints"),
  saveMetric: (model, action) => ({
    ...saveRow("metrics")(model, action),
    asks:
      model.readings.some(({ metricId }) => metricId === action.id) &&
      byId(model.metrics, action.id).unit !== action.fields.unit,
  }),
  deleteCheckpoint: deleteRow("checkpoints"),
  deleteMetric: deleteRow("metrics"),
  deleteReading: deleteRow("readings"),
  addReading: (model, { metricId, fields }, now) => ({
    ...saveRow("readings")(model, { fields: { ...fields, metricId } }),
    refused: minuteOf(fields.recordedAt) > minuteOf(now),
  }),
};

export const expectedOf = (model, action, now) =>
  model.closedAs && action.type !== "editDetails"
    ? REFUSED
    : ACTIONS[action.type](model, action, now);
