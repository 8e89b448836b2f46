// Sections and nesting, as they are read. `ordered` is a template's or a release's items, in order.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { inListOrder } from "./checklist";
import { groupedBy } from "./collections";

// Each run of neighbours of one phase with one label, or with none, as { label, items }.
export const sectionsOf = weakMapMemoize((ordered) => {
  const sections = [];
  let last;
  for (const item of ordered) {
    if (last && last.label === item.section && last.items[0].phase === item.phase)
      last.items.push(item);
    else sections.push((last = { label: item.section, items: [item] }));
  }
  return sections;
});

export const sectionLabels = (items) => [...new Set(items.flatMap(({ section }) => section ?? []))];

export const sectionWith = (ordered, id) =>
  sectionsOf(ordered).find(({ items }) => items.some((item) => item.id === id));

// By each item's id, the items that it stands under, outermost first.
export const ancestorsIn = weakMapMemoize((ordered) => {
  const byId = new Map();
  for (const { items } of sectionsOf(ordered)) {
    let open = [];
    for (const item of items) {
      const ancestors = open.filter(({ indent }) => indent < item.indent);
      byId.set(item.id, ancestors);
      open = [...ancestors, item];
    }
  }
  return byId;
});

const byTitle = weakMapMemoize((items) => groupedBy(items, ({ title }) => title));

// What an item is called away from its list: two of one title are told apart by section and parent.
export const itemName = (items, { id, title, section }) => {
  if (!(byTitle(items).get(title)?.length > 1)) return title;
  const parent = ancestorsIn(inListOrder(items)).get(id)?.at(-1);
  const place = [section, parent?.title].filter(Boolean).join(" › ");
  return place ? `${title} (${place})` : title;
};
