// What differs from the release that the governing Go was given on, each as { change, reason }.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { changesBetween } from "./changes";
import { inListOrder, mustBeDone } from "./checklist";
import { governingGo } from "./gate";
import { removalOf, waiversOf } from "./removals";
import { itemName } from "./sections";

const WATCHED_FIELDS = [
  "serviceName",
  "scheduledAt",
  "risk",
  "impactScope",
  "changeSummary",
  "rollbackCriteria",
  "rollbackPlan",
];
const REMOVING_FIELDS = ["level", "blocking", "phase"];
const TRAITS = ["title", ...REMOVING_FIELDS];
// Ticking a post-release item is the work that the Go expected.
const WATCHED_ITEM_FIELDS = { pre: [...TRAITS, "status"], post: TRAITS };

// What was deployed or rolled back counts, whatever the field says now.
export const otherVersions = (record) => {
  const { version, deployedVersion, rollback } = record.release;
  const from = governingGo(record)?.version;
  if (!from) return [];
  const versions = new Set([deployedVersion, rollback?.version].filter(Boolean)).add(version);
  versions.delete(from);
  return [...versions].map((to) => ({ change: { field: "version", from, to } }));
};

// A change that is itself a waiver says so, since a list that names the waivers leaves it out.
const itemChanges = (record, then, now) => {
  const { release, items, goSnapshot } = record;
  if (!(then && mustBeDone(then)) && !(now && mustBeDone(now))) return [];
  const { id, blocking } = then ?? now;
  const label = now ? itemName(items, now) : itemName(goSnapshot.items, then);
  const isOwn = ({ itemId }) => itemId === id;
  const removal = then &&
    removalOf(record, then, now) && {
      reason: release.removedBlockers.findLast(isOwn)?.reason,
      isWaiver: waiversOf(record).some(isOwn),
    };
  if (then && now) {
    return changesBetween(then, now, WATCHED_ITEM_FIELDS[now.phase]).map((change) => ({
      change: { ...change, label },
      ...(REMOVING_FIELDS.includes(change.field) && removal),
    }));
  }
  const field = `${blocking ? "blocker" : "item"}${now ? "Added" : "Deleted"}`;
  return [{ change: { field, from: null, to: label }, ...removal }];
};

export const changesSinceGo = weakMapMemoize((record) => {
  const { release, items, goSnapshot: snapshot } = record;
  if (!snapshot || !governingGo(record)) return [];
  const then = new Map(snapshot.items.map((item) => [item.id, item]));
  const now = new Map(items.map((item) => [item.id, item]));
  // A snapshot of the pre-release phase alone cannot tell which other items are new.
  const added = inListOrder(items).filter(
    ({ id, phase }) => !then.has(id) && (snapshot.bothPhases || phase === "pre"),
  );
  // A Go that names no version is never for another one.
  const fields = snapshot.release.version ? WATCHED_FIELDS : ["version", ...WATCHED_FIELDS];
  return [
    ...changesBetween(snapshot.release, release, fields).map((change) => ({ change })),
    ...[...snapshot.items, ...added].flatMap(({ id }) =>
      itemChanges(record, then.get(id), now.get(id)),
    ),
  ];
});
