// Moving and removing items so that none gets a parent that the user did not choose. An item and
// those under it are a group. Each function takes items in order, and returns them in order.
import { withInserted } from "./collections";
import { Refusal } from "./refusals";
import { withRows } from "./rows";
import { ancestorsIn, sectionWith } from "./sections";
import { LIMITS } from "./values";

export const withIndent = (item, indent) => (item.indent === indent ? item : { ...item, indent });

// The items that are kept. Each moves out a level for every item above it that is not.
export const keeping = (ordered, isKept) =>
  ordered
    .filter(isKept)
    .map((item) => withIndent(item, ancestorsIn(ordered).get(item.id).filter(isKept).length));

// Makes each indent the depth that is drawn. One with no parent to go under would find one later.
export const levelled = (ordered) => keeping(ordered, () => true);

const endOfGroup = (items, head) => {
  let end = items.indexOf(head) + 1;
  while (items[end]?.indent > head.indent) end += 1;
  return end;
};

const groupOf = (items, head) => items.slice(items.indexOf(head), endOfGroup(items, head));

const shiftedTo = (group, indent) =>
  group.map((item) => withIndent(item, item.indent - group[0].indent + indent));

// Puts the group of `head` before or after that of `neighbour`, on the same level.
const placedBeside = (items, head, neighbour, side) => {
  const group = groupOf(items, head);
  const moving = new Set(group);
  const rest = items.filter((item) => !moving.has(item));
  const place = side === "before" ? rest.indexOf(neighbour) : endOfGroup(rest, neighbour);
  return withInserted(rest, place, shiftedTo(group, neighbour.indent));
};

// Moves an item's group over the row at `index` of its section, and over that row's whole group.
// An item that passes its own parent, or its parent's last child, moves out.
export const movedOver = (ordered, id, index) => {
  const items = levelled(ordered);
  const rows = sectionWith(items, id).items;
  const head = rows.find((item) => item.id === id);
  const passed = rows[Math.min(Math.max(index, 0), rows.length - 1)];
  if (groupOf(items, head).includes(passed)) return ordered;
  const [own, other] = [head, passed].map((item) => ancestorsIn(items).get(item.id));
  const neighbour = other.find((ancestor) => !own.includes(ancestor)) ?? passed;
  return placedBeside(items, head, neighbour, index < rows.indexOf(head) ? "before" : "after");
};

// The indexes for Move up and Move down: the nearest rows that are shown, or -1 where there is none.
export const stepsOf = (ordered, id, isShown = () => true) => {
  const rows = levelled(sectionWith(ordered, id).items);
  const start = rows.findIndex((item) => item.id === id);
  const end = endOfGroup(rows, rows[start]);
  return {
    up: rows.findLastIndex((item, at) => at < start && isShown(item)),
    down: rows.findIndex((item, at) => at >= end && isShown(item)),
  };
};

// `items` are levelled. An item that moves out goes past its old siblings,
// or they would become its children.
export const reindented = (items, { id, indent }) => {
  const rows = sectionWith(items, id).items;
  const head = rows.find((item) => item.id === id);
  if (indent < head.indent)
    return placedBeside(items, head, ancestorsIn(items).get(id)[indent], "after");
  const deepest = (rows[rows.indexOf(head) - 1]?.indent ?? -1) + 1;
  const group = shiftedTo(groupOf(items, head), Math.min(indent, deepest));
  if (group.some((item) => item.indent > LIMITS.indent))
    throw new Refusal("tooDeep", { max: LIMITS.indent });
  return withRows(items, group);
};
