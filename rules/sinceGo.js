// What differs from the release that the latest Go was given on, each as { change, reason }.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { changesBetween } from "./changes";
import { inListOrder, mustBeDone } from "./checklist";
import { latestDecision, latestVerdict } from "./gate";
import { removalOf } from "./removals";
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
const TRAITS = ["title", "level", "blocking", "phase"];
// Ticking a post-release item is the work that the Go expected.
const WATCHED_ITEM_FIELDS = { pre: [...TRAITS, "status"], post: TRAITS };

export const versionSinceGo = (record) => {
  const decision = latestDecision(record);
  if (decision?.verdict !== "go" || !decision.hasSnapshot) return [];
  return changesBetween(decision, record.release, ["version"]).map((change) => ({ change }));
};

const itemChanges = ({ release, items, lastSnapshot }, then, now) => {
  if (!(then && mustBeDone(then)) && !(now && mustBeDone(now))) return [];
  const { id, blocking } = then ?? now;
  const label = now ? itemName(items, now) : itemName(lastSnapshot.items, then);
  const removed = then && removalOf(then, now);
  const reason = removed && release.removedBlockers.findLast(({ itemId }) => itemId === id)?.reason;
  if (then && now) {
    return changesBetween(then, now, WATCHED_ITEM_FIELDS[now.phase]).map((change) => ({
      change: { ...change, label },
      reason: ["blocking", "phase"].includes(change.field) ? reason : null,
    }));
  }
  const field = `${blocking ? "blocker" : "item"}${now ? "Added" : "Deleted"}`;
  return [{ change: { field, from: null, to: label }, reason }];
};

export const changesSinceGo = weakMapMemoize((record) => {
  const { release, items, lastSnapshot: snapshot } = record;
  if (latestVerdict(record) !== "go" || !snapshot) return [];
  const then = new Map(snapshot.items.map((item) => [item.id, item]));
  const now = new Map(items.map((item) => [item.id, item]));
  // A snapshot of the pre-release phase alone cannot tell which other items are new.
  const added = inListOrder(items).filter(
    ({ id, phase }) => !then.has(id) && (snapshot.bothPhases || phase === "pre"),
  );
  return [
    ...changesBetween(snapshot.release, release, WATCHED_FIELDS).map((change) => ({ change })),
    ...[...snapshot.items, ...added].flatMap(({ id }) =>
      itemChanges(record, then.get(id), now.get(id)),
    ),
  ];
});
