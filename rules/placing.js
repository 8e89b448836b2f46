// Where new and edited items go, in a release or a template. As in nesting.js, each function takes
// items in order, and returns them in order.
import { groupedBy, pick, withInserted } from "./collections";
import { keeping, levelled, reindented, withIndent } from "./nesting";
import { withRows } from "./rows";
import { ancestorsIn, sectionsOf, sectionWith } from "./sections";

const folded = (label) => label.normalize("NFKC").toLowerCase();

// A name that the phase already has, in any case or width, is that section.
const withKnownSection = (ordered, item) => {
  if (!item.section) return item;
  const alike = sectionsOf(ordered)
    .filter(({ label, items }) => label && items[0].phase === item.phase)
    .map(({ label }) => label)
    .filter((label) => folded(label) === folded(item.section));
  return alike.length === 0 || alike.includes(item.section) ? item : { ...item, section: alike[0] };
};

const isInside = (items, place) =>
  items[place]?.indent > 0 ||
  (items[place]?.section && items[place].section === items[place - 1]?.section);

// The `arrivals` share a label. They join that section, with all in the order that they had. A new
// section starts where its first item stands, but never inside another section or a group.
const gather = (ofPhase, arrivals) => {
  const [{ section }] = arrivals;
  const members = new Set(arrivals);
  const isOther = (item) => !members.has(item);
  const joined =
    section && sectionsOf(ofPhase.filter(isOther)).findLast(({ label }) => label === section);
  joined?.items.forEach((item) => members.add(item));

  const others = ofPhase.filter(isOther);
  let place = ofPhase
    .slice(0, ofPhase.indexOf(joined?.items[0] ?? arrivals[0]))
    .filter(isOther).length;
  while (!joined && isInside(others, place)) place += 1;
  return withInserted(
    others,
    place,
    ofPhase.filter((item) => members.has(item)),
  );
};

// Takes the items with `ids` to their sections. Those with no section stay apart where they were.
const gathered = (items, ids) =>
  [...groupedBy(items, ({ phase }) => phase).values()].flatMap((ofPhase) => {
    const runs = sectionsOf(ofPhase).map((run) => run.items.filter(({ id }) => ids.has(id)));
    const batches = groupedBy(
      runs.filter((run) => run.length > 0),
      (run) => run[0].section ?? run,
    );
    // From the end, so that none comes to rest against one that has yet to leave a group.
    return [...batches.values()].map((batch) => batch.flat()).reduceRight(gather, ofPhase);
  });

// Items of one section join the section of that name. Any others are appended in their own order.
export const withAdded = (ordered, added) => {
  const arrivals = levelled(added).map((item) => withKnownSection(ordered, item));
  const joining = sectionsOf(arrivals).length === 1 ? arrivals : [];
  const items = gathered([...levelled(ordered), ...arrivals], new Set(joining.map(({ id }) => id)));
  // Only an item on its own was put under the one above it by choice.
  return added.length === 1 ? reindented(items, added[0]) : items;
};

// An item that is given another phase or section takes those under it along, and leaves its parent.
// In another phase it goes to the end.
export const withEdited = (ordered, edited) => {
  const stored = new Map(ordered.map((item) => [item.id, item]));
  const changes = (item, ...fields) =>
    fields.some((field) => item[field] !== stored.get(item.id)[field]);
  const named = edited.map((item) => withKnownSection(ordered, item));
  const leaving = new Map(
    named.filter((item) => changes(item, "phase", "section")).map((item) => [item.id, item]),
  );
  const indented = named.filter((item) => changes(item, "indent"));
  if (leaving.size + indented.length === 0) return withRows(ordered, named);

  const leaderOf = (item) =>
    [...ancestorsIn(ordered).get(item.id), item].find(({ id }) => leaving.has(id));
  const moving = keeping(ordered, leaderOf);
  const depths = withRows(levelled(ordered), moving).map(({ indent }) => indent);
  const items = withRows(ordered, named).map((item, at) => {
    const leader = leaving.get(leaderOf(item)?.id);
    return withIndent(
      leader ? { ...item, ...pick(leader, ["phase", "section"]) } : item,
      depths[at],
    );
  });
  const crossesPhase = (item) => changes(item, "phase");
  const crossed = [...items.filter((item) => !crossesPhase(item)), ...items.filter(crossesPhase)];
  return indented.reduce(reindented, gathered(crossed, new Set(moving.map(({ id }) => id))));
};

// Moves the section that holds the item `id` over its neighbour: up for a `step` of -1, down for 1.
export const withSectionMoved = (ofPhase, id, step) => {
  const items = levelled(ofPhase);
  const section = sectionWith(items, id);
  const place = Math.max(0, sectionsOf(items).indexOf(section) + step);
  const others = sectionsOf(items).filter((one) => one !== section);
  return withInserted(others, place, [section]).flatMap((one) => one.items);
};
