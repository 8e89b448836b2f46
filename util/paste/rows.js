// Words the items of an outline: a title and a description for each.
import { cleanText, shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { joinWrapped } from "./lines/wrapping";
import { plainOf } from "./markdown";

// What may be a command is not read as Markdown, and backticks stay, as a shell needs them.
const readNote = ({ kind, typed, quote = "", indent }, { line, notes }, links) => {
  if (kind === "code") return { text: typed, extras: [] };
  const { text, extras } = /^[a-z$./]/.test(typed)
    ? { text: typed, extras: [] }
    : plainOf(typed, links, { keepBackticks: true });
  const margin = " ".repeat(Math.max(0, indent - notes[0].indent));
  return { text: margin + (line.quote ? "" : quote.trimStart()) + text, extras };
};

const readDetail = ({ name, cell }, links) => {
  const { text, extras } = plainOf(cell, links);
  return { text: name ? `${name}: ${text}` : text, extras };
};

const rowOf = (item, links) => {
  const { line, notes } = item;
  const own = plainOf(line.text, links);
  const whole = cleanText(joinWrapped(own.text.split("\n")) || line.typed);
  const title = shorten(whole, LIMITS.name);
  const parts = [
    ...(line.details ?? []).map((detail) => readDetail(detail, links)),
    ...notes.map((note) => readNote(note, item, links)),
  ];
  const description = [
    ...(title === whole ? [] : [whole]),
    ...parts.map(({ text }) => text),
    ...new Set([own, ...parts].flatMap(({ extras }) => extras)),
  ];
  return { ...item, title, description: cleanText(description.join("\n")) || null };
};

// A long column name or link is repeated in every row that uses it. So this stops short once the
// rows hold more text than any paste may add.
export const rowsOf = (outline, links) => {
  const rows = [];
  let room = LIMITS.pastedItems * LIMITS.longText;
  for (const item of outline) {
    if (room < 0) break;
    rows.push(rowOf(item, links));
    room -= rows.at(-1).description?.length ?? 0;
  }
  return rows;
};
