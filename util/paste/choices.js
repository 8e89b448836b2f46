// Lays the user's marks over the guesses, and gives each section the items that it will add.
import { levelTagOf } from "./meaning";

const keptRows = (rows, marks) => {
  // The children of a dropped row move out, or they would seem to belong to the row above it.
  let keptIndents = [];
  return rows.flatMap(({ line, title, description, indent }) => {
    const { dropped, blocking = false } = marks[line.at] ?? {};
    keptIndents = keptIndents.filter((outer) => outer < indent);
    if (dropped) return [];
    keptIndents.push(indent);
    return { title, description, indent: keptIndents.length - 1, blocking };
  });
};

export const withChoices = (sections, { marks, phase: defaultPhase, fixedPhase }) =>
  sections.map((section) => {
    const { at, resumes, name, guess, rows } = section;
    const chosen = { ...marks[resumes], ...marks[at] };
    const phase = fixedPhase ? defaultPhase : (chosen.phase ?? guess.phase ?? defaultPhase);
    const ofOtherPhase = fixedPhase && !!guess.phase && guess.phase !== phase;
    const skipped = chosen.skipped ?? ofOtherPhase;
    const items = keptRows(skipped ? [] : rows, marks).map((row) => {
      const level = chosen.level ?? levelTagOf(row.title) ?? guess.level;
      return { ...row, section: name, phase, level };
    });
    return { ...section, phase, level: chosen.level ?? guess.level, ofOtherPhase, skipped, items };
  });
