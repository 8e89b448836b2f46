// Gives lines the kinds that Markdown finds: "heading", "code", "row", and "aside" for what a
// rendered page would not show.
import { blockTokens } from "./markdown";

const FENCE = /^(?:```|~~~)/;

// A chat hands over a whole checklist in one code block. Its fences become blank lines.
export const unfenced = (text) => {
  const [first, ...others] = text.match(/^[ \t]*```.*$/gm) ?? [];
  const whole = text.trim();
  const isWrapped =
    /^`{3,}\w*\n/.test(whole) && /^\s*`+$/.test(whole.slice(whole.lastIndexOf("\n")));
  if (!isWrapped || (others.length > 1 && !/md|markdown/.test(first))) return text;
  return text.slice(0, text.trimEnd().lastIndexOf("\n")).replace(first, "");
};

// Markdown gets the lines without their indents, and without what it would misread.
const forMarkdown = ({ kind, typed, text }) => {
  if (kind === "rule") return typed === "~~~" || typed === "---" ? typed : "";
  if (FENCE.test(text)) return text;
  // A tag would hide the blocks under it, and only a comment should.
  return /^<(?!!--)/.test(typed) ? `\\${typed}` : typed;
};

const asCode = (lines) => {
  const [first, last] = [lines[0], lines[lines.length - 1]];
  // A fence that is never closed would swallow every task after it.
  if (first === last || !/^[`~]+$/.test(last.typed)) return;
  const margin = first.source.search(/\S/);
  for (const line of lines) {
    const isFence = line === last || (line === first && /^[`~]+ ?\w*$/.test(line.text ?? "~"));
    line.kind = isFence ? "markup" : "code";
    line.text ||= line.typed;
    line.typed = line.source.slice(Math.min(margin, line.source.search(/\S/))).trimEnd();
  }
};

// Cells are taken from the line, since markdown-it drops those that its header has no place for.
const cellsOf = (typed) =>
  typed
    .replace(/^\||\|$/g, "")
    .split(/(?<!\\)\|/)
    .map((cell) => cell.replace(/\\\|/g, "|").trim());

const asTable = ([head, dashes, ...body]) => {
  const table = { at: head.at, header: cellsOf(head.typed) };
  const rows = body.filter(({ kind, typed }) => kind === "text" && typed.includes("|"));
  for (const line of [head, ...rows]) {
    Object.assign(line, { kind: "row", table, cells: cellsOf(line.typed) });
  }
  head.kind = "aside";
  dashes.kind = "markup";
};

const asAside = (lines) => {
  for (const line of lines) {
    line.kind = /^(?:<!--|-->|---)$/.test(line.typed) ? "markup" : "aside";
    line.text ||= line.typed;
  }
};

const asHeading = ([line], { markup }, { content }) =>
  Object.assign(line, { kind: "heading", rank: markup.length, text: content });

const READERS = {
  fence: asCode,
  table_open: asTable,
  heading_open: asHeading,
  html_block: asAside,
  front_matter: asAside,
  reference_definition: asAside,
};

export const withBlocks = (lines, env) => {
  if (lines.length === 0) return lines;
  // The plugin takes any leading rule for front matter, and would swallow the tasks under it.
  const hasFrontMatter =
    /^[a-z_-]+:/.test(lines.slice(1).find(({ typed }) => typed[0] !== "#")?.typed) &&
    lines.slice(1).some(({ typed }) => typed === "---");
  const top = lines[0].at - (hasFrontMatter ? 0 : 1);
  const placed = [];
  for (const line of lines) placed[line.at - top] = line;

  const tokens = blockTokens(placed.map(forMarkdown).join("\n"), env);
  tokens.forEach((token, index) => {
    READERS[token.type]?.(placed.slice(...token.map).filter(Boolean), token, tokens[index + 1]);
  });
  return lines.filter(({ kind }) => kind !== "markup");
};
