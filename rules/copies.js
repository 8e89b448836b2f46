// What Duplicate takes from a release.
import { inListOrder } from "./checklist";
import { groupedBy, pick } from "./collections";
import { withAdded, withEdited } from "./placing";
import { releaseFields } from "./records";
import { isRestoredBy, isStillMissed, lastOfEachItem, removalEntry, removalsOf } from "./removals";
import { itemsFromTemplate } from "./templates";

// These say something of one release only.
const LEFT_OUT = ["scheduledAt", "version", "changeSummary", "notes"];
const COPIED = Object.keys(releaseFields).filter((field) => !LEFT_OUT.includes(field));

export const copiedFields = ({ release }) => pick(release, COPIED);

// The same title in two sections is two checks.
const isSameCheck = (a, b) =>
  a.title === b.title && (!a.section || !b.section || a.section === b.section);

// The removed blockers that a copy can take back. One that left both phases comes back to pre.
const missedBlockers = (source) => {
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

// A release that was stored without its templates' ids still has them on its items.
export const templateIdsOf = ({ release, items }) => [
  ...new Set([
    ...release.templateIds,
    ...[...items, ...release.removedBlockers].flatMap((one) => one.sourceTemplateId ?? []),
  ]),
];

// The source's items in order, with each of the `offers` blocking in its own phase.
export const itemsWithOffers = (source, offers) =>
  offers.reduce((ordered, { itemId: id, ...offer }) => {
    const item = ordered.find((one) => one.id === id);
    if (!item) return withAdded(ordered, [{ ...offer, id, indent: 0, blocking: true }]);
    const { phase, sourceTemplateId } = offer;
    return withEdited(ordered, [{ ...item, phase, sourceTemplateId, blocking: true }]);
  }, inListOrder(source.items));

const inSameSection = (fits) => (wanted, item) =>
  fits(wanted, item) && wanted.section === item.section;
const canBeFlagged = (wanted, item) =>
  item.phase === wanted.phase || item.sourceTemplateId === wanted.sourceTemplateId;
// How an item of the same title can answer for a template's blocking item, the best way first.
const MATCHES = [
  inSameSection(isRestoredBy),
  isRestoredBy,
  inSameSection(canBeFlagged),
  canBeFlagged,
];

// The blocking items of `templates` that `items` lack. Each item answers for one of them at most.
const lackingBlockers = (items, templates) => {
  const ofTemplates = templates.flatMap(itemsFromTemplate);
  const blocking = ofTemplates.filter((item) => item.blocking);
  const unused = groupedBy(items, ({ title }) => title);
  const answers = new Map();
  for (const fits of MATCHES) {
    for (const wanted of blocking.filter((one) => !answers.has(one))) {
      const alike = unused.get(wanted.title) ?? [];
      const index = alike.findIndex((item) => fits(wanted, item));
      if (index >= 0) answers.set(wanted, alike.splice(index, 1)[0]);
    }
  }
  return blocking
    .filter((wanted) => !isRestoredBy(wanted, answers.get(wanted)))
    .map((wanted) =>
      removalEntry(ofTemplates, wanted, { itemId: (answers.get(wanted) ?? wanted).id }),
    );
};

// What a copy is offered, as removal entries: the source's missed blockers, and then those that its
// `templates` ask for now. So a copy never has fewer than a new release, unless it says so.
export const offeredBlockers = (source, templates) => {
  const missed = missedBlockers(source);
  return lastOfEachItem([
    ...missed,
    ...lackingBlockers(itemsWithOffers(source, missed), templates),
  ]);
};
