import { Refusal } from "../rules/refusals";
import { parsePastedItems } from "./pastedItems";

// Rows are keyed by their title, so that a mark stays on its row while the text is edited.
export const previewOfPaste = (text) => {
  const seen = new Map();
  const keyed = (item) => {
    seen.set(item.title, (seen.get(item.title) ?? 0) + 1);
    return { ...item, key: `${seen.get(item.title)} ${item.title}` };
  };
  try {
    return { rows: parsePastedItems(text).map(keyed) };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    return { rows: [], refusal };
  }
};

// `marks` holds { dropped, blocking } by row key.
export const markedItems = (rows, marks, phase) =>
  rows
    .filter(({ key }) => !marks[key]?.dropped)
    .map(({ key, ...item }) => ({
      ...item,
      phase,
      level: "required",
      blocking: !!marks[key]?.blocking,
    }));
