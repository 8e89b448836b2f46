// A ✅ is a box in a list of its own, or among other boxes. Under a step or a command, it marks the
// expected result, and stays in the text.
import { isListed, listStyleOf } from "./split";

const isResultOf = (step, line) =>
  step.kind === "code" ||
  (!step.isTick && (step.indent < line.indent || listStyleOf(step) !== listStyleOf(line)));

export const withResultsUnboxed = (lines) => {
  let firstStep = null;
  return lines.map((line) => {
    if (line.kind === "heading") firstStep = null;
    if (line.table || !(isListed(line) || line.kind === "code")) return line;
    firstStep ??= line;
    if (line.kind !== "box" || !line.isTick || !isResultOf(firstStep, line)) return line;
    const text = line.typed.slice(line.bullet.length).trim();
    return { ...line, kind: line.bullet ? "entry" : "text", text };
  });
};
