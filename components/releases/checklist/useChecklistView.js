import { useState } from "react";
import { useLingering } from "../../../hooks/useLingering";
import { ITEM_FILTERS } from "../../../rules/checklist";
import { checklistRows } from "./checklistRows";

// Rows have no fixed height, so all above a target are laid out to find where it is. Past this
// many that would take seconds, and the list starts just above the target instead.
const MOST_ROWS_ABOVE = 150;
const ROWS_KEPT_ABOVE = 12;

const indexIn = (rows, id) => (id ? rows.findIndex(({ item }) => item?.id === id) : -1);

// The rows of a checklist under its filter and its folds, which open for each new `targetId`.
// `skipped` counts the rows left off its start, until a filter is chosen.
export const useChecklistView = (items, targetId, forgetTarget) => {
  const [choice, setChoice] = useState({ filter: "all", skipped: 0 });
  const [foldedKeys, setFoldedKeys] = useState([]);
  const [reachedId, setReachedId] = useState(undefined);
  const { filter, skipped } = choice;
  const narrowed = filter !== "all";
  const shown = new Set(useLingering(narrowed ? items : [], ITEM_FILTERS[filter], choice));
  const isShown = narrowed ? (item) => shown.has(item) : undefined;
  const rows = checklistRows(items, isShown, foldedKeys).slice(skipped);

  const startOver = (name, toSkip) => {
    setChoice({ filter: name, skipped: toSkip });
    setFoldedKeys([]);
  };
  const choose = (name) => {
    forgetTarget();
    startOver(name, 0);
  };
  const fold = (key) =>
    setFoldedKeys((keys) =>
      keys.includes(key) ? keys.filter((one) => one !== key) : [...keys, key],
    );

  const targetIndex = indexIn(rows, targetId);
  const inReach = targetIndex >= 0 && targetIndex <= MOST_ROWS_ABOVE;
  if (targetId !== reachedId) {
    setReachedId(targetId);
    if (targetId && !inReach) {
      const index = indexIn(checklistRows(items), targetId);
      startOver("all", index > MOST_ROWS_ABOVE ? index - ROWS_KEPT_ABOVE : 0);
    }
  }

  return { rows, rowsToTarget: inReach ? targetIndex + 1 : 0, filter, skipped, choose, fold };
};
