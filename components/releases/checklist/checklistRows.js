import { itemsOfPhase, progressOf } from "../../../rules/checklist";
import { PHASES } from "../../../rules/values";
import { keyedSections, slicesOf } from "../../items/slices";

export const phaseKey = (phase) => `${phase} phase`;

const sectionRows = (section, isShown, foldedKeys) => {
  const { key, label, items } = section;
  const slices = slicesOf(section, isShown);
  if (!label || slices.length === 0) return slices;
  const folded = foldedKeys.includes(key);
  return [{ key, label, folded, ...progressOf(items) }, ...(folded ? [] : slices)];
};

// The checklist as one flat list of phase headers, section headers and items.
// A header counts all of its items, whichever are shown.
export const checklistRows = (items, isShown, foldedKeys = []) =>
  PHASES.flatMap((phase) => {
    const ordered = itemsOfPhase(items, phase);
    const header = { key: phaseKey(phase), phase, ...progressOf(ordered) };
    if (ordered.length > 0 && foldedKeys.includes(header.key)) return { ...header, folded: true };
    const rows = keyedSections(ordered, phase).flatMap((one) =>
      sectionRows(one, isShown, foldedKeys),
    );
    return [{ ...header, empty: rows.length === 0 }].concat(rows);
  });
