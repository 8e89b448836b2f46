// What Duplicate takes from a release.
import { pick } from "./collections";
import { releaseFields } from "./records";
import { isRestoredBy, isStillMissed, lastOfEachItem, removalsOf } from "./removals";

// These say something of one release only.
const LEFT_OUT = ["scheduledAt", "version", "changeSummary", "notes"];
const COPIED = Object.keys(releaseFields).filter((field) => !LEFT_OUT.includes(field));

export const copiedFields = ({ release }) => pick(release, COPIED);

// The same title in two sections is two checks.
const isSameCheck = (a, b) =>
  a.title === b.title && (!a.section || !b.section || a.section === b.section);

// The removed blockers that a copy can take back. One that left both phases comes back to pre.
export const offeredBlockers = (source) => {
  const missed = removalsOf(source).filter(
    (entry) =>
      entry.blocking &&
      entry.how !== "leftOut" &&
      isStillMissed(entry) &&
      !source.items.some((item) => isRestoredBy(entry, item) && isSameCheck(entry, item)),
  );
  const of = (phase) => missed.filter((entry) => entry.phase === phase);
  return lastOfEachItem([...of("post"), ...of("pre")]).filter(
    (entry, index, all) => all.findLastIndex((other) => isSameCheck(entry, other)) === index,
  );
};
