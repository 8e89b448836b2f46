import { itemsOfPhase, progressOf } from "../../../rules/checklist";
import { PHASES } from "../../../rules/values";
import { keyedSections, slicesOf } from "../../items/slices";
import { phaseKey } from "./checklistRows";

// Organize's rows. Every section has a header, to select and to move it by.
// One with no label is called `noLabel`.
export const organizerRows = (items, noLabel) =>
  PHASES.flatMap((phase) => {
    const ordered = itemsOfPhase(items, phase);
    const rows = keyedSections(ordered, phase).flatMap(({ key, ...run }, at, all) => {
      const section = { ...run, label: run.label ?? noLabel };
      const header = { key, ...section, isFirst: at === 0, isLast: at === all.length - 1 };
      return [header, ...slicesOf(section).map((slice) => ({ ...slice, section: key }))];
    });
    return rows.length > 0
      ? [{ key: phaseKey(phase), phase, ...progressOf(ordered) }, ...rows]
      : [];
  });
