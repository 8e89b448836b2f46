// A release as the product's rules describe it. Neither this file nor modelActions.js imports
// anything of the app, so that the two can disagree.

export const newModel = (fields, parts) => ({
  fields,
  stage: "prep",
  visited: new Set(["prep"]),
  // The latest one, with the fields and items that it was made on.
  decision: null,
  outdated: false,
  rolledBack: false,
  deployedAt: null,
  closedAs: null,
  items: [],
  removals: [],
  checkpoints: [],
  metrics: [],
  readings: [],
  ...parts,
});

export const minuteOf = (time) => Math.floor(Date.parse(time) / 60_000);
export const isBlocker = (item) => !!item?.blocking && item.phase === "pre";
export const isNeeded = (item) => !!item && (item.blocking || item.level === "required");
export const goStands = (model) => model.decision?.verdict === "go" && !model.outdated;
export const decidingBegan = (model) => model.visited.has("decision") || !!model.decision;
export const mayRollBack = (model) =>
  model.visited.has("deploy") && !model.rolledBack && model.stage !== "complete";

export const standsFor = (removal, item) =>
  removal.phase === "pre" ? isBlocker(item) : !!item?.blocking;

export const isMissed = (model, removal) =>
  !!(removal.reason || removal.sourceTemplateId) &&
  !model.items.some((item) => item.id === removal.itemId && standsFor(removal, item));

const waived = (model) => {
  const ofBlockers = model.removals.filter(({ phase }) => phase === "pre");
  return ofBlockers.filter(
    (removal) =>
      removal === ofBlockers.findLast(({ itemId }) => itemId === removal.itemId) &&
      removal.status !== "done" &&
      isMissed(model, removal),
  );
};

export const isOver = ({ threshold, direction }, { value }) =>
  direction === "below" ? value > threshold : value < threshold;

export const isAhead = (reading, now) =>
  reading.postdated || minuteOf(reading.recordedAt) > minuteOf(now);

// `readings` are in the order of entry, which decides within one minute.
export const latestOf = (readings) =>
  readings.reduce(
    (best, next) => (minuteOf(next.recordedAt) >= minuteOf(best.recordedAt) ? next : best),
    readings[0],
  );

export const inBreach = (model, metric, now) => {
  const own = model.readings.filter(({ metricId }) => metricId === metric.id);
  const latest = latestOf(own.filter((one) => isOver(metric, one) || !isAhead(one, now)));
  return !!latest && isOver(metric, latest);
};

const WATCHED = [
  "serviceName",
  "scheduledAt",
  "risk",
  "impactScope",
  "changeSummary",
  "rollbackCriteria",
  "rollbackPlan",
];

const changedSince = (go, model) => {
  const changes = WATCHED.filter((field) => go.fields[field] !== model.fields[field]);
  for (const id of new Set([...go.items, ...model.items].map((item) => item.id))) {
    const [then, now] = [go, model].map(({ items }) => items.find((item) => item.id === id));
    if (!isNeeded(then) && !isNeeded(now)) continue;
    if (!then || !now) {
      const { title, blocking } = then ?? now;
      changes.push(`${title} ${blocking ? "blocker" : "item"}${now ? "Added" : "Deleted"}`);
      continue;
    }
    for (const field of ["title", "level", "blocking", "phase", "status"]) {
      const expected = field === "status" && now.phase === "post";
      if (then[field] !== now[field] && !expected) changes.push(`${now.title} ${field}`);
    }
  }
  return changes;
};

const [REFUSES, REASON, ASKS] = ["refuses", "reason", "asks"];
const STEPS = ["go", "startDeploy", "markDeployed", "close"];
const TABLE = {
  unmetBlocker: [REFUSES, REFUSES, REASON, REASON],
  outdatedGo: [null, REFUSES, REASON, REASON],
  standingNoGo: [null, REFUSES, null, REASON],
  waivedBlocker: [ASKS, ASKS, null, null],
  openRequired: [ASKS, null, null, null],
  noRollbackCriteria: [ASKS, null, null, null],
  noDecider: [ASKS, null, null, null],
  changedSinceGo: [null, ASKS, ASKS, null],
  otherVersion: [null, ASKS, REASON, REASON],
  openBlocking: [null, null, null, REASON],
  openRequiredPost: [null, null, null, REASON],
  failedCheckpoint: [null, null, null, REASON],
  pendingCheckpoint: [null, null, null, REASON],
  breach: [null, null, null, REASON],
};

// Every concern, as { kind, about }.
export const concernsIn = (model, now, decider) => {
  const { fields, decision } = model;
  const go = decision?.verdict === "go" && decision;
  const once = (holds) => (holds ? [""] : []);
  const open = (phase, blocking) =>
    model.items
      .filter((item) => item.phase === phase && item.blocking === blocking)
      .filter((item) => isNeeded(item) && item.status !== "done")
      .map(({ title }) => title);
  const checkpoints = (wanted) =>
    model.checkpoints.filter(({ status }) => status === wanted).map(({ label }) => label);
  const found = {
    unmetBlocker: open("pre", true),
    outdatedGo: once(model.outdated),
    standingNoGo: once(decision?.verdict === "nogo"),
    waivedBlocker: waived(model).map(({ title }) => title),
    openRequired: open("pre", false),
    noRollbackCriteria: once(!fields.rollbackCriteria),
    noDecider: once(decider === null),
    changedSinceGo: go ? changedSince(go, model) : [],
    otherVersion: go && go.fields.version !== fields.version ? ["version"] : [],
    openBlocking: open("post", true),
    openRequiredPost: open("post", false),
    failedCheckpoint: checkpoints("failed"),
    pendingCheckpoint: checkpoints("pending"),
    breach: model.metrics.filter((one) => inBreach(model, one, now)).map(({ name }) => name),
  };
  return Object.keys(found).flatMap((kind) => found[kind].map((about) => ({ kind, about })));
};

// What one of the four steps makes of its column.
export const columnAt = (step, model, now, decider) => {
  const cell = ({ kind }) => TABLE[kind][STEPS.indexOf(step)];
  const concerns = concernsIn(model, now, decider).filter(cell);
  return {
    step,
    concerns,
    refused: concerns.some((one) => cell(one) === REFUSES),
    needsReason: concerns.some((one) => cell(one) === REASON),
    asks: concerns.length > 0 || step === "markDeployed" || step === "close",
  };
};

export const outcomeIn = (model) => {
  if (model.closedAs) return model.closedAs;
  if (model.rolledBack) return "rolledBack";
  return model.outdated ? "goOutdated" : (model.decision?.verdict ?? "none");
};
