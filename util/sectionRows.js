// One list for several sections: each section's header, if it has one, then its ids.
export const flattenSections = (sections) =>
  sections.flatMap(({ key, ids, header }) => [
    ...(header ? [{ key: `${key}:header`, header }] : []),
    ...ids.map((id) => ({ key: id, section: key })),
  ]);

// Drops the row at `from` on `to`, or on the nearer end of its section when `to` lies outside it.
// Gives the new rows and the row's index in its section, or null when it stays where it was.
export const dropInSection = (rows, from, to) => {
  if (from === to) return null;
  const row = rows[from];
  const sections = rows.map(({ section }) => section);
  const first = sections.indexOf(row.section);
  const place = Math.min(Math.max(to, first), sections.lastIndexOf(row.section));
  if (place === from) return null;
  const moved = rows.filter((other) => other !== row);
  moved.splice(place, 0, row);
  return { rows: moved, id: row.key, index: place - first };
};

// The sections that hold the first `limit` rows, with the last of them cut short.
export const firstRows = (sections, limit) => {
  let left = limit;
  return sections.flatMap((section) => {
    const room = left;
    left -= section.ids.length;
    if (room <= 0) return [];
    return left >= 0 ? section : { ...section, ids: section.ids.slice(0, room) };
  });
};
