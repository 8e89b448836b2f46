// Builds Markdown in which the users' text renders exactly as typed. A backslash inside a command or
// an address would spoil it for whoever reads the file raw, so a line that needs one is set as code.

// Japanese runs on with no space, so it is part of an address only where a path or value starts.
const ADDRESS =
  /(?:https?:\/\/|\bwww\.)[a-z\d](?:[!#-;=?-[\]-_a-~]|(?<=[/=#])[^\0-\x7F\s\u3000-\u303F\uFF00-\uFF65]+)*/i;

// What could start emphasis, code, maths, a link, a tag, an entity or a mention, or end a heading.
const MARKUP = /[\\`*~$]|(?<![a-z\d])[_@]|_(?![a-z\d])|\][(:]|<\S|&#?\w+;|:\/\/|www\.|#\s*$/i;

const asCode = (text) => {
  const runs = text.match(/`+/g) ?? [];
  const fence = "`".repeat(1 + Math.max(0, ...runs.map((run) => run.length)));
  const padding = /^[` ]|`$/.test(text) ? " " : "";
  return fence + padding + text + padding + fence;
};

const OPENER_OF = { ")": "(", "]": "[" };

// An address ends before a bracket that it did not open, and before the sentence's punctuation.
const addressAtStartOf = (found) => {
  const open = { "(": 0, "[": 0 };
  let end = 0;
  for (; end < found.length; end += 1) {
    const mark = found[end];
    if (mark in open) open[mark] += 1;
    if (mark in OPENER_OF && --open[OPENER_OF[mark]] < 0) break;
  }
  while (".,;:!?'".includes(found[end - 1])) end -= 1;
  return found.slice(0, end);
};

// The line's text and its addresses by turns, starting and ending with text.
const splitAtAddresses = (line) => {
  const parts = [];
  let rest = line;
  for (let found = ADDRESS.exec(rest); found; found = ADDRESS.exec(rest)) {
    const address = addressAtStartOf(found[0]);
    parts.push(rest.slice(0, found.index), address);
    rest = rest.slice(found.index + address.length);
  }
  return [...parts, rest];
};

// A plain address between spaces stays bare, and one in a sentence or alone is marked off. Null for
// any other, which could be part of a command that the marks would spoil.
const addressText = (before, address, after) => {
  const isPlain = !MARKUP.test(address.replace(/^(https?:\/\/)?(www\.)?/i, ""));
  const isWord = /(^| )$/.test(before) && /^( |$)/.test(after);
  if (isPlain && isWord) return address;
  if ((isWord && before) || /["'=]$/.test(before)) return null;
  return /^www/i.test(address) ? asCode(address) : `<${address}>`;
};

const escapeLine = (line) => {
  if (!line.trim()) return "&nbsp;";
  const written = splitAtAddresses(line).map((part, at, parts) => {
    if (at % 2 === 1) return addressText(parts[at - 1], part, parts[at + 1]);
    return MARKUP.test(part) ? null : part;
  });
  if (written.includes(null) || /^\s/.test(line)) return asCode(line);
  return written
    .join("")
    .replace(/^[-+=:>#|[]/, "\\$&")
    .replace(/^(\d+)([.)])(?=\s|$)/, "$1\\$2");
};

export const heading = (level, text) =>
  `${"#".repeat(level)} ${escapeLine(text.replace(/\n/g, " "))}`;

// One list entry. Further lines stay inside it, after a hard break.
// `before` and `after` are the app's own words around the user's text.
export const bullet = (text, { depth = 0, before = "", after = "" } = {}) => {
  const indent = "  ".repeat(depth);
  const lines = text.split("\n").map(escapeLine);
  return `${indent}- ${before}${lines.join(`  \n${indent}  `)}${after}`;
};

// Entries for those of `texts` that are filled.
export const bullets = (texts, depth) =>
  texts.filter(Boolean).map((text) => bullet(text, { depth }));
