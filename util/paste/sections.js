// Groups rows into named sections.
import { fitsIn, shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { isSectionMark } from "./marks";

const DEEPEST = 9;

const joined = (headings) => headings.flatMap(({ name }) => name || []).join(" › ");

// "EU › Database". The document's title would only lengthen each name, and outer headings give way
// when it grows too long. `namedBy` are the lines that the name shows in full.
const namingOf = (nearest) => {
  const path = [];
  for (let heading = nearest; heading && path.length < DEEPEST; heading = heading.outer) {
    if (heading.isTitle && heading !== nearest) break;
    if (!fitsIn(heading.name, LIMITS.name) || !fitsIn(joined([heading, ...path]), LIMITS.name))
      break;
    path.unshift(heading);
  }
  return {
    name: joined(path) || shorten(nearest?.name ?? "", LIMITS.name) || null,
    namedBy: path.filter(({ isWhole }) => isWhole).map(({ line }) => line),
  };
};

const isAlike = (a, b) =>
  a?.heading === b.heading && a.guess.phase === b.guess.phase && a.guess.level === b.guess.level;

// A section's choices are kept `at` its heading's line. One that `resumes` after an inner section
// keeps its own at its first row, so that Post from here never reaches back.
export const groupInSections = (rows, marks) => {
  const [sections, opened] = [[], new Set()];
  let takesMoreSteps = true;
  rows.forEach((row, index) => {
    const { line, heading, guess } = row;
    // A heading that is an item can have choices too, and then starts a section.
    const isStep = line.kind === "heading";
    const hasChoices = isStep && isSectionMark(marks[line.at]);
    if (!isAlike(rows[index - 1], row) || hasChoices || (isStep && !takesMoreSteps)) {
      const headingAt = heading?.line.at ?? "top";
      const at = opened.has(heading) || hasChoices ? line.at : headingAt;
      sections.push({
        at,
        resumes: isStep ? at : headingAt,
        guess,
        rows: [],
        ...namingOf(heading),
      });
      opened.add(heading);
      takesMoreSteps = !hasChoices || !!marks[line.at].onward;
    }
    sections.at(-1).rows.push(row);
  });
  return sections;
};
