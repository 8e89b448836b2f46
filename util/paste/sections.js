// Groups the items of an outline into sections, each with a name and a guess at its phase and level.
import { cleanText, fitsIn, shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { plainOf } from "./markdown";
import { meaningOf } from "./meaning";
import { joinWrapped } from "./wrapping";

const DEEPEST = 8;

// Runs of items that stand under the same `path` of headings and unboxed parents.
const runsOf = (lines) => {
  const runs = [];
  let headings = [];
  for (const line of lines) {
    const { parent, role, rank } = line;
    // A table's sections end with it.
    if (!line.cells && headings.at(-1)?.cells) headings = headings.filter(({ cells }) => !cells);
    if (rank && !parent) headings = headings.filter((heading) => heading.rank < rank);
    line.path = parent?.path ?? headings;
    // A heading that the user made an item stays a section too, to have its own phase and level.
    const heads = role === "section" || (line.taken && line.kind === "heading");
    if (heads) line.path = [...line.path.slice(-DEEPEST), line];
    if (heads && rank && !parent) headings = line.path;
    if (role !== "item") continue;
    if (runs.length === 0 || runs.at(-1).path.at(-1) !== line.path.at(-1)) {
      runs.push({ path: line.path, lines: [] });
    }
    runs.at(-1).lines.push(line);
  }
  return runs;
};

const readHeading = (heading, env) => {
  const { text, extras } = plainOf(heading.text, env);
  const name = cleanText(joinWrapped(text.split("\n")).replace(/[:：]$/, ""));
  return { name, hidesText: extras.length > 0 || heading.details?.length > 0, ...meaningOf(name) };
};

// Outer headings give way when the name grows too long. Those that are not `shown` are left out.
const nameOf = (path) => {
  const name = path.flatMap(({ read }) => read.name || []).join(" › ");
  if (!fitsIn(name, LIMITS.name)) {
    return path.length > 1 ? nameOf(path.slice(1)) : shorten(name, LIMITS.name);
  }
  for (const heading of path) heading.shown = !heading.read.hidesText;
  return name || null;
};

// The deploy itself comes after the Go, and so do the checks that follow it.
// Steps for a failure are kept at hand, but as optional: a healthy release never does them.
const guessOf = (path, title, earlier) => {
  const times = path.map(({ read }) => read.time);
  if (times.includes("failure")) return { phase: "post", level: "optional", forFailure: true };
  const isClear = (time) => time === "before" || time === "after";
  const isPastGo =
    (earlier.has("pre") && times.includes("during")) ||
    (earlier.has("post") && times.includes("checking"));
  const time = [...times, isPastGo && "after", title?.read.time].find(isClear);
  return {
    phase: { before: "pre", after: "post" }[time] ?? null,
    level: path.findLast(({ read }) => read.level)?.read.level ?? "required",
    forFailure: false,
  };
};

export const sectionsOf = (lines, env) => {
  const runs = runsOf(lines);
  for (const heading of runs.flatMap(({ path }) => path))
    heading.read ??= readHeading(heading, env);
  // A heading over everything is the document's title, and would only lengthen each name.
  const first = runs[0]?.path[0];
  const title =
    first?.kind === "heading" && runs.every(({ path }) => path[0] === first) ? first : null;

  const earlier = new Set();
  return runs.map((run) => {
    const path = title && run.path.length > 1 ? run.path.slice(1) : run.path;
    const guess = guessOf(path, title, earlier);
    if (!guess.forFailure) earlier.add(guess.phase);
    return { at: path.at(-1)?.at ?? "top", name: nameOf(path), guess, lines: run.lines };
  });
};
