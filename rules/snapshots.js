// What a decision keeps of the moment at which it was made.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { pick } from "./collections";
import { inListOrder } from "./checklist";
import { concernsAt } from "./concerns";
import { unmetBlockers } from "./gate";
import { releaseFields, snapshotItemFields } from "./records";
import { waivedBlockers } from "./removals";

const ITEM_KEYS = Object.keys(snapshotItemFields);

export const snapshotOf = ({ release, items }) => ({
  release: pick(release, [...Object.keys(releaseFields), "stage"]),
  items: inListOrder(items).map((item) => pick(item, ITEM_KEYS)),
  removedBlockers: release.removedBlockers,
  bothPhases: true,
});

// A snapshot read as a record, so that the gate's own rules can be asked about the past.
export const recordAsItStood = weakMapMemoize(({ release, items, removedBlockers }) => ({
  release: { ...release, removedBlockers },
  items: items.map((item, position) => ({ ...item, position })),
}));

// What was open or waived when a decision was made.
export const concernsThen = ({ snapshot }) =>
  snapshot ? concernsAt("go", recordAsItStood(snapshot), {}) : [];

// A decision as its release's record holds it: what its card says, in place of the snapshot.
export const briefOf = ({ snapshot, ...decision }) => {
  const then = snapshot && recordAsItStood(snapshot);
  return {
    ...decision,
    version: snapshot?.release.version ?? null,
    hasSnapshot: !!snapshot,
    unmetCount: then ? unmetBlockers(then).length : 0,
    waivedCount: then ? waivedBlockers(then).length : 0,
  };
};
