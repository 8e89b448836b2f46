import { keyedBy } from "../../rules/changes";
import { Refusal } from "../../rules/refusals";
import { parsePastedItems } from "./items";

// Rows are keyed by their title, so that a mark stays on its row while the text is edited.
export const previewOfPaste = (text) => {
  try {
    const keyed = keyedBy("title", parsePastedItems(text));
    return { rows: [...keyed].map(([key, item]) => ({ ...item, key })) };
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
