// Finds the lines that have the form of an item, but are there to be read and not done.
import { isColumnName } from "./columns";
import { isNumbered } from "./lines";
import { namesBackground } from "./meaning";

// Such as a table of hosts, whose header names no task, owner or state.
const isLookUp = (table) => !!table?.header && !table.header.some(isColumnName);

// A box is always a task, and so is everything in a text that has nothing else to give.
export const backgroundOf = (lines, itemKind) => {
  if (itemKind === "box" || itemKind === "heading") return new Set();
  const tablesBesideSteps = lines.some(isNumbered) ? new Set(lines.map(({ table }) => table)) : [];
  const lookUps = new Set([...tablesBesideSteps].filter(isLookUp));
  let isUnderBackground = false;
  const found = lines.filter(({ kind, text, table }) => {
    if (kind === "heading") isUnderBackground = !table && namesBackground(text);
    return kind === itemKind && (isUnderBackground || lookUps.has(table));
  });
  const all = lines.filter(({ kind }) => kind === itemKind);
  return new Set(found.length < all.length ? found : []);
};
