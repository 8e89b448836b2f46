// One list for several sections: each section's header, then its ids.
export const flattenSections = (sections) =>
  sections.flatMap(({ key, ids, header }) => [
    { key: `${key}:header`, view: header },
    ...ids.map((id) => ({ key: id, section: key })),
  ]);

// Where a dropped row now stands in its own section. Past either end, it stays at that end.
export const dropIndex = (rows, to) =>
  rows.slice(0, to).filter(({ section }) => section === rows[to].section).length;
