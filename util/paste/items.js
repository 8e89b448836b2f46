// Words the items of an outline: a title, a description and an indent for each.
import { cleanText, shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { looksLikeCommand } from "./lines";
import { plainOf } from "./markdown";
import { joinWrapped } from "./wrapping";

export const notesByOwner = (lines) => {
  const notes = new Map();
  for (const line of lines) {
    if (line.role === "item") notes.set(line, []);
    if (line.role === "note") notes.get(line.owner).push(line);
  }
  return notes;
};

// What starts like a command is not read as Markdown, and backticks stay, as a shell needs them.
const readNote = ({ kind, typed, quote = "", indent, owner }, margin, env) => {
  if (kind === "code") return { text: typed, extras: [] };
  const { text, extras } = looksLikeCommand(typed)
    ? { text: typed, extras: [] }
    : plainOf(typed, env, { keepBackticks: true });
  const lead = " ".repeat(Math.max(0, indent - margin)) + (owner.quote ? "" : quote.trimStart());
  return { text: lead + text, extras };
};

const wordsOf = (line, notes, env) => {
  const own = plainOf(line.text, env);
  const whole = cleanText(joinWrapped(own.text.split("\n")) || line.typed);
  const title = shorten(whole, LIMITS.name);
  const parts = [
    ...(line.details ?? []).map((detail) => plainOf(detail, env)),
    ...notes.map((note) => readNote(note, notes[0].indent, env)),
  ];
  const description = [
    ...(title === whole ? [] : [whole]),
    ...parts.map(({ text }) => text),
    ...new Set([own, ...parts].flatMap(({ extras }) => extras)),
  ];
  return { title, description: cleanText(description.join("\n")) || null };
};

// The rows of one section. `steps` are the bullets of a description, which could be items instead.
export const rowsOf = (lines, notes, env) => {
  const indents = new Map();
  return lines.map((line) => {
    indents.set(line, Math.min((indents.get(line.above) ?? -1) + 1, LIMITS.indent));
    const steps = notes.get(line).filter(({ kind, parent }) => kind === "entry" && parent === line);
    return {
      at: line.at,
      taken: !!line.taken,
      tableAt: line.table?.at,
      indent: indents.get(line),
      steps: steps.map(({ at }) => at),
      ...wordsOf(line, notes.get(line), env),
    };
  });
};
