import { useState } from "react";
import { useLingering } from "../../../hooks/useLingering";
import { ITEM_FILTERS } from "../../../rules/checklist";
import { checklistRows } from "./checklistRows";

// The rows of a checklist under its filter and its folds, which open for each new `targetId`.
export const useChecklistView = (items, targetId) => {
  const [choice, setChoice] = useState({ filter: "all" });
  const [foldedKeys, setFoldedKeys] = useState([]);
  const [reachedId, setReachedId] = useState(undefined);
  const narrowed = choice.filter !== "all";
  const shown = new Set(useLingering(narrowed ? items : [], ITEM_FILTERS[choice.filter], choice));
  const rows = checklistRows(items, narrowed ? (item) => shown.has(item) : undefined, foldedKeys);

  const choose = (filter) => {
    setChoice({ filter });
    setFoldedKeys([]);
  };
  const fold = (key) =>
    setFoldedKeys((keys) =>
      keys.includes(key) ? keys.filter((one) => one !== key) : [...keys, key],
    );

  const targetIndex = targetId ? rows.findIndex(({ item }) => item?.id === targetId) : -1;
  if (targetId !== reachedId) {
    setReachedId(targetId);
    if (targetId && targetIndex < 0) choose("all");
  }
  return { rows, targetIndex, filter: choice.filter, choose, fold };
};
