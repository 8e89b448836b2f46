// Sections and nesting. `ordered` is a template's items, or one phase of a release's, in order.
import { weakMapMemoize } from "@reduxjs/toolkit";
import { groupedBy } from "./collections";
import { itemsOfPhase } from "./checklist";
import { PHASES } from "./values";

// Each run of neighbours with one label, or with none, as { label, items }.
export const sectionsOf = weakMapMemoize((ordered) => {
  const sections = [];
  let last;
  for (const item of ordered) {
    if (last && last.label === item.section) last.items.push(item);
    else sections.push((last = { label: item.section, items: [item] }));
  }
  return sections;
});

export const sectionLabels = (items) => [...new Set(items.flatMap(({ section }) => section ?? []))];

export const neighboursOf = (ordered, id) =>
  sectionsOf(ordered).find(({ items }) => items.some((item) => item.id === id)).items;

// `index` counts within the item's section, which it never leaves.
export const movedInSection = (ordered, id, index) => {
  const neighbours = neighboursOf(ordered, id);
  const place = Math.min(Math.max(index, 0), neighbours.length - 1);
  const result = ordered.filter((item) => item.id !== id);
  const moved = neighbours.find((item) => item.id === id);
  result.splice(ordered.indexOf(neighbours[0]) + place, 0, moved);
  return result;
};

const gather = (ordered, [label, arrivals]) => {
  if (!label) return ordered;
  const arriving = new Set(arrivals);
  const rest = ordered.filter((item) => !arriving.has(item));
  let place = rest.findLastIndex((item) => item.section === label) + 1;
  place ||= ordered.indexOf(arrivals[0]);
  while (rest[place]?.section && rest[place].section === rest[place - 1]?.section) place += 1;
  return [...rest.slice(0, place), ...arrivals, ...rest.slice(place)];
};

// Takes the items in `ids` to the end of their section. A new section starts where its first item
// stands, but never in the middle of another.
export const gatheredInSections = (ordered, ids) => {
  const arrivals = ordered.filter(({ id }) => ids.has(id));
  return [...groupedBy(arrivals, (item) => item.section)].reduce(gather, ordered);
};

// For each item of a section, the items that it stands under, outermost first.
const ancestorsIn = (items) => {
  let open = [];
  return items.map((item) => {
    const ancestors = item.indent > 0 ? open.filter(({ indent }) => indent < item.indent) : [];
    open = [...ancestors, item];
    return ancestors;
  });
};

// How deep each item is drawn. One whose parent has left moves out with it.
export const depthsOf = (items) => ancestorsIn(items).map((ancestors) => ancestors.length);

// The section and the parent of each item whose title another item has too, by id.
const placesOfTwins = weakMapMemoize((items) => {
  const [seen, repeated, places] = [new Set(), new Set(), new Map()];
  for (const { title } of items) (seen.has(title) ? repeated : seen).add(title);
  if (repeated.size === 0) return places;
  for (const section of PHASES.flatMap((phase) => sectionsOf(itemsOfPhase(items, phase)))) {
    ancestorsIn(section.items).forEach((ancestors, index) => {
      const { id, title } = section.items[index];
      if (!repeated.has(title)) return;
      places.set(id, [section.label, ancestors.at(-1)?.title].filter(Boolean).join(" › "));
    });
  }
  return places;
});

// What an item is called away from its list.
export const itemName = (items, { id, title }) => {
  const place = placesOfTwins(items).get(id);
  return place ? `${title} (${place})` : title;
};
