// Gives lines the kinds that Markdown finds: "heading", "code", and "aside" for what a rendered
// page would not show.
import { blockTokens } from "../markdown";
import { asCode } from "./split";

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

const readFence = (lines) => {
  const [first, last] = [lines[0], lines.at(-1)];
  // A fence that is never closed would swallow every task after it.
  if (first === last || !/^[`~]+$/.test(last.typed)) return lines;
  const isFence = (line) => line === last || (line === first && /^[`~]+ ?\w*$/.test(line.text));
  return lines.map((line) => (isFence(line) ? { ...line, kind: "markup" } : asCode(line, first)));
};

const readAside = (lines) =>
  lines.map((line) => ({
    ...line,
    kind: /^(?:<!--|-->|---)$/.test(line.typed) ? "markup" : "aside",
    text: line.text || line.typed,
  }));

const readHeading = ([line], { markup }, { content }) => [
  { ...line, kind: "heading", rank: markup.length, text: content },
];

const READERS = {
  fence: readFence,
  heading_open: readHeading,
  html_block: readAside,
  front_matter: readAside,
  reference_definition: readAside,
};

// The plugin takes any leading rule for front matter, and would swallow the tasks under it.
const hasFrontMatter = ([, ...lines]) =>
  /^[a-z_-]+:/.test(lines.find(({ typed }) => typed[0] !== "#")?.typed) &&
  lines.some(({ typed }) => typed === "---");

// Adds the definitions of links that it meets to `links`.
export const withBlocks = (lines, links) => {
  if (lines.length === 0) return lines;
  const top = lines[0].at - (hasFrontMatter(lines) ? 0 : 1);
  const byNumber = [];
  const keep = (line) => (byNumber[line.at - top] = line);
  lines.forEach(keep);

  const tokens = blockTokens(byNumber.map(forMarkdown).join("\n"), links);
  tokens.forEach((token, index) => {
    const read = READERS[token.type];
    read?.(byNumber.slice(...token.map).filter(Boolean), token, tokens[index + 1]).forEach(keep);
  });
  return byNumber.filter(({ kind }) => kind !== "markup");
};
