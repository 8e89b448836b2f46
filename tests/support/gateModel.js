// A release as the product's rules describe it. Neither this file nor modelActions.js imports
// anything of the app, so that the two can disagree.

export const newModel = (fields, parts) => ({
  fields,
  stage: "prep",
  visited: new Set(["prep"]),
  // The latest one, with the fields and items that it was made on.
  decision: null,
  lastGo: null,
  outdated: false,
  // The versions that were marked deployed or rolled back.
  shippedVersions: [],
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
export const theGo = (model) =>
  model.visited.has("deploy") || model.decision?.verdict === "go" ? model.lastGo : null;
export const decidingBegan = (model) => model.visited.has("decision") || !!model.decision;
export const mayRollBack = (model) =>
  model.visited.has("deploy") && !model.rolledBack && model.stage !== "complete";

const isRequiredPost = (item) => item?.phase === "post" && item.level === "required";

export const howRemoved = (model, then, now) => {
  if (then?.blocking) {
    if (!now?.blocking) return now ? "unflagged" : "deleted";
    return then.phase === "pre" && now.phase === "post" ? "movedToPost" : null;
  }
  const wasOwed = model.lastGo && isRequiredPost(then) && then.status !== "done";
  if (!wasOwed || now?.blocking || isRequiredPost(now)) return null;
  if (!now) return "deleted";
  return now.phase === "pre" ? "movedToPre" : "downgraded";
};

export const standsFor = (removal, item) =>
  removal.phase === "pre"
    ? isBlocker(item)
    : !!item?.blocking || (!removal.blocking && isRequiredPost(item));

export const isMissed = (model, removal) =>
  !!(removal.reason || removal.sourceTemplateId) &&
  !model.items.some((item) => item.id === removal.itemId && standsFor(removal, item));

// A removal's `open` is whether its item was last seen open, and `everOpen` whether it ever was.
const waived = (model) => {
  const of = (phase) => model.removals.filter((removal) => removal.phase === phase);
  const lastOnes = (removals) =>
    removals.filter((one) => one === removals.findLast(({ itemId }) => itemId === one.itemId));
  const pre = lastOnes(of("pre")).filter((one) => one.everOpen && isMissed(model, one));
  const post = lastOnes(of("post").filter((one) => one.open && one.reason && isMissed(model, one)));
  return { pre, post: post.filter((one) => !pre.some(({ itemId }) => itemId === one.itemId)) };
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

// `waivers` are named by the same list, so their removals are not named again.
const changedSince = (go, model, waivers) => {
  const watched = go.fields.version ? WATCHED : ["version", ...WATCHED];
  const changes = watched.filter((field) => go.fields[field] !== model.fields[field]);
  for (const id of new Set([...go.items, ...model.items].map((item) => item.id))) {
    const [then, now] = [go, model].map(({ items }) => items.find((item) => item.id === id));
    if (!isNeeded(then) && !isNeeded(now)) continue;
    const isNamed = howRemoved(model, then, now) && waivers.some(({ itemId }) => itemId === id);
    if (!then || !now) {
      const { title, blocking } = then ?? now;
      if (!isNamed)
        changes.push(`${title} ${blocking ? "blocker" : "item"}${now ? "Added" : "Deleted"}`);
      continue;
    }
    for (const field of ["title", "status", ...(isNamed ? [] : ["level", "blocking", "phase"])]) {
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
  waivedPost: [ASKS, ASKS, null, null],
  deployedBeforeGo: [null, null, null, null],
  staleGo: [null, ASKS, null, null],
  overdueCheckpoint: [null, null, null, REASON],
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
export const concernsIn = (model, now, { decider, step } = {}) => {
  const { fields, decision } = model;
  const go = theGo(model);
  const { pre, post } = waived(model);
  const undeployed = step === "close" && ["prep", "decision"].includes(model.stage);
  const ifShipping = (found) => (model.rolledBack || undeployed ? [] : found);
  const minutesSince = (time) => (Date.parse(now) - Date.parse(time)) / 60_000;
  const versions = new Set([...model.shippedVersions.filter(Boolean), fields.version]);
  const once = (holds) => (holds ? [""] : []);
  const open = (phase, blocking, named = []) =>
    model.items
      .filter((item) => item.phase === phase && item.blocking === blocking)
      .filter((item) => isNeeded(item) && item.status !== "done")
      .filter(({ id }) => !named.some(({ itemId }) => itemId === id))
      .map(({ title }) => title);
  const isLate = ({ status, dueOffsetMin }) =>
    status === "pending" &&
    model.stage === "monitoring" &&
    minutesSince(model.deployedAt) > dueOffsetMin;
  const checkpoints = (wanted, late = false) =>
    model.checkpoints
      .filter((one) => one.status === wanted && isLate(one) === late)
      .map(({ label }) => label);
  const found = {
    unmetBlocker: open("pre", true),
    outdatedGo: once(model.outdated),
    standingNoGo: once(decision?.verdict === "nogo"),
    waivedBlocker: pre.map(({ title }) => title),
    waivedPost: post.map(({ title }) => title),
    deployedBeforeGo: once(model.deployedAt && minuteOf(model.deployedAt) < minuteOf(go.at)),
    staleGo: once(
      model.stage === "decision" &&
        decision?.verdict === "go" &&
        Math.min(minutesSince(go.at), minutesSince(fields.scheduledAt)) > 1440,
    ),
    openRequired: open("pre", false, [...pre, ...post]),
    noRollbackCriteria: once(!fields.rollbackCriteria),
    noDecider: once(decider === null),
    changedSinceGo: go
      ? changedSince(go, model, step === "markDeployed" ? [] : [...pre, ...post])
      : [],
    otherVersion: [...versions]
      .filter((version) => go?.fields.version && go.fields.version !== version)
      .map(() => "version"),
    openBlocking: ifShipping(open("post", true)),
    openRequiredPost: ifShipping(open("post", false)),
    failedCheckpoint: checkpoints("failed"),
    pendingCheckpoint: ifShipping(checkpoints("pending")),
    overdueCheckpoint: ifShipping(checkpoints("pending", true)),
    breach: model.metrics.filter((one) => inBreach(model, one, now)).map(({ name }) => name),
  };
  return Object.keys(found).flatMap((kind) => found[kind].map((about) => ({ kind, about })));
};

// What one of the four steps makes of its column.
export const columnAt = (step, model, now, decider) => {
  const cell = ({ kind }) => TABLE[kind][STEPS.indexOf(step)];
  const concerns = concernsIn(model, now, { decider, step }).filter(cell);
  return {
    step,
    concerns,
    refused: concerns.some((one) => cell(one) === REFUSES),
    needsReason: concerns.some((one) => cell(one) === REASON),
    asks: concerns.length > 0 || step === "markDeployed" || step === "close",
  };
};

// How the last Go must read wherever it is shown.
export const goIn = (model) => {
  if (model.rolledBack) return "goRolledBack";
  if (model.decision !== model.lastGo) return "goReplaced";
  if (model.outdated) return "goOutdated";
  const isOther = concernsIn(model, model.lastGo.at).some(({ kind }) => kind === "otherVersion");
  return isOther ? "goForOtherVersion" : "go";
};

export const outcomeIn = (model) => {
  if (model.closedAs) return model.closedAs;
  if (model.rolledBack) return "rolledBack";
  return model.decision?.verdict === "go" ? goIn(model) : (model.decision?.verdict ?? "none");
};
