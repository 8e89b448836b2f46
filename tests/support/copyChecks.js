// What Duplicate must offer and make, held against the model of its source.
import assert from "node:assert/strict";
import { same, sameRows, TRAITS } from "./gateChecks";
import { isBlocker, isMissed, newModel, standsFor } from "./gateModel";
import { OPEN } from "./modelActions";

const COPIED_ITEM = [...TRAITS, "blocking", "sourceTemplateId", ...Object.keys(OPEN)];

// One title in two sections is two checks.
const areTwins = (a, b) =>
  a.title === b.title && !(a.section && b.section && a.section !== b.section);

export const checkOffer = (model, offered) => {
  const missed = model.removals.filter(
    (removal) =>
      removal.blocking &&
      removal.how !== "leftOut" &&
      isMissed(model, removal) &&
      !model.items.some((item) => standsFor(removal, item) && areTwins(removal, item)),
  );
  for (const offer of offered) {
    const own = missed.filter(({ itemId }) => itemId === offer.itemId);
    assert.ok(own.length > 0, "a blocker that nobody misses is offered back");
    const wasBlocker = own.some(({ phase }) => phase === "pre");
    same(offer.phase, wasBlocker ? "pre" : "post", "the phase that it returns to");
    same(offered.filter((other) => areTwins(offer, other)).length, 1, "how often it is offered");
  }
  for (const { itemId } of missed) {
    const titles = missed.filter((one) => one.itemId === itemId).map(({ title }) => title);
    assert.ok(
      offered.some(({ title }) => titles.includes(title)),
      "a removed blocker is not offered back",
    );
  }
};

// A copy never has fewer of a template's blockers than a new release would, unless it says so.
export const checkTeamBlockers = (template, { release, items }) => {
  const wanted = template.items.filter(({ blocking }) => blocking);
  const accounted = [...items, ...release.removedBlockers].filter(isBlocker);
  for (const { title } of wanted) {
    const countIn = (rows) => rows.filter((row) => row.title === title).length;
    assert.ok(countIn(accounted) >= countIn(wanted), "a copy lacks a blocker, and does not say so");
  }
};

// The model of a new release, which must hold `items`. Only their ids come from the record.
export const modelOfNew = ({ record }, fields, items, parts) => {
  const open = items.map((item) => ({ ...item, ...OPEN }));
  const places = sameRows(record.items, open, COPIED_ITEM, "the first items");
  const stored = Object.fromEntries(Object.keys(fields).map((key) => [key, record.release[key]]));
  same(stored, fields, "the first details");
  const placed = open.map((item, index) => ({ ...item, id: record.items[places[index]].id }));
  return newModel(fields, { items: placed, ...parts });
};

export const modelOfCopy = (source, { taken, declined, now }, view) => {
  const { record, decisions, events } = view;
  const { release } = record;
  same([decisions.length, record.goSnapshot, events.length], [0, null, 1], "the copy's history");
  for (const field of ["deployStartedAt", "completedAt", "rollback", "closing"]) {
    same(release[field], null, `the copy's ${field}`);
  }

  const unchecked = source.checkpoints.map((row) => ({ ...row, status: "pending", note: null }));
  sameRows(record.checkpoints, unchecked, ["label", "dueOffsetMin", "status", "note"], "checks");
  sameRows(record.metrics, source.metrics, ["name", "threshold", "direction"], "the metrics");
  const leftOut = { how: "leftOut", status: "open", reason: null, at: now };
  // One that is still on the list must stay tied to its item, or flagging it would restore nothing.
  const tiedIn = ({ items }, entry) => ({
    ...entry,
    tiedTo: items.find(({ id }) => id === entry.itemId)?.title,
  });
  sameRows(
    release.removedBlockers.map((entry) => tiedIn(record, entry)),
    declined.map((offer) => ({ ...tiedIn(source, offer), ...leftOut })),
    [...TRAITS, "sourceTemplateId", "tiedTo", ...Object.keys(leftOut)],
    "the blockers left out",
  );

  const items = source.items.filter(({ id }) => !taken.some(({ itemId }) => itemId === id));
  for (const offer of taken) {
    const kept = source.items.find(({ id }) => id === offer.itemId);
    items.push({
      ...(kept ?? offer),
      phase: offer.phase,
      sourceTemplateId: offer.sourceTemplateId,
      blocking: true,
    });
  }
  const fresh = { scheduledAt: now, version: null, changeSummary: null, notes: null };
  const own = (rows) => rows.map((row) => ({ ...row }));
  return modelOfNew(view, { ...source.fields, ...fresh }, items, {
    isCopy: true,
    removals: release.removedBlockers.map((entry) => ({ ...entry, open: true, everOpen: true })),
    checkpoints: own(record.checkpoints),
    metrics: own(record.metrics),
  });
};
