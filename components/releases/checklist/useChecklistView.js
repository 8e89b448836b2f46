import { useState } from "react";
import { useLingering } from "../../../hooks/useLingering";
import { isNeededBeforeClosing, ITEM_FILTERS } from "../../../rules/checklist";
import { unmetBlockers } from "../../../rules/gate";
import { isUnderWay } from "../../../rules/stages";
import { checklistRows, phaseKey } from "./checklistRows";

const idsOf = (items) => new Set(items.map(({ id }) => id));

// From the deploy on the checklist is the runbook, so the work that is behind it starts folded.
const foldedAtFirst = (record) =>
  isUnderWay(record) && unmetBlockers(record).length === 0 ? [phaseKey("pre")] : [];

// The rows of a checklist under its filter and its folds, which give way to each new `targetId`.
// `stepIds` are the runbook's steps, which keep their descriptions for the rest of the `visit`.
export const useChecklistView = (record, visit, targetId) => {
  const { items } = record;
  // A new object for each choice, since choosing a filter again lets go of the rows that linger.
  const [choice, setChoice] = useState({ filter: "all" });
  const [foldedKeys, setFoldedKeys] = useState(() => foldedAtFirst(record));
  const [reachedId, setReachedId] = useState(undefined);
  const { filter } = choice;
  const narrowed = filter !== "all";
  const shownIds = idsOf(useLingering(narrowed ? items : [], ITEM_FILTERS[filter], choice));
  const isShown = narrowed ? ({ id }) => shownIds.has(id) : undefined;
  const rows = checklistRows(items, isShown, foldedKeys);
  const stepIds = idsOf(
    useLingering(isUnderWay(record) ? items : [], isNeededBeforeClosing, visit),
  );

  if (targetId !== reachedId) {
    setReachedId(targetId);
    if (targetId && !rows.some(({ key }) => key === targetId)) {
      setChoice({ filter: "all" });
      setFoldedKeys([]);
    }
  }

  const choose = (name) => {
    setChoice({ filter: name });
    setFoldedKeys(name === "all" ? foldedAtFirst(record) : []);
  };
  const fold = (key) =>
    setFoldedKeys((keys) =>
      keys.includes(key) ? keys.filter((one) => one !== key) : [...keys, key],
    );

  return { rows, filter, isShown, stepIds, reachedId, choose, fold };
};
