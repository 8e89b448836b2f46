// What a decision keeps of the moment at which it was made.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { inListOrder } from "./checklist";
import { pick, tally } from "./collections";
import { concernsAt } from "./concerns";
import { releaseFields, snapshotItemFields } from "./records";

const ITEM_KEYS = Object.keys(snapshotItemFields);

// `issues` are the concerns that the items and the removals alone cannot tell.
export const snapshotOf = ({ release, items }, issues) => ({
  release: pick(release, [...Object.keys(releaseFields), "stage"]),
  items: inListOrder(items).map((item) => pick(item, ITEM_KEYS)),
  removedBlockers: release.removedBlockers,
  bothPhases: true,
  issues,
});

// A snapshot read as a record, so that the gate's own rules can be asked about the past.
export const recordAsItStood = weakMapMemoize(({ release, items, removedBlockers }) => ({
  release: { ...release, removedBlockers },
  items: items.map((item, position) => ({ ...item, position })),
}));

// What was irregular when a decision was made.
export const concernsThen = ({ snapshot }) =>
  snapshot ? [...concernsAt("go", recordAsItStood(snapshot), {}), ...snapshot.issues] : [];

// A decision as its release's record holds it: what its card says, in place of the snapshot.
export const briefOf = ({ snapshot, ...decision }) => ({
  ...decision,
  version: snapshot?.release.version ?? null,
  counts: snapshot
    ? Object.fromEntries(tally(concernsThen({ snapshot }).map(({ kind }) => kind)))
    : { openRequired: decision.openRequiredCount },
});
