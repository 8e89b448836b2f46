// Builds Markdown in which the users' text renders exactly as typed.

// Japanese runs on with no space, so it is part of an address only where a path or value starts.
const ADDRESS =
  /(?:https?:\/\/|\bwww\.)[a-z\d](?:[!#-;=?-[\]-_a-~]|(?<=[/=#])[^\0-\x7F\s\u3000-\u303F\uFF00-\uFF65]+)*/i;

const escapeText = (text) =>
  text
    .replace(/[\\`*_[\]<>&~|#$@]/g, "\\$&")
    // What is left of an address would become a link, with the escapes inside it showing.
    .replace(/:(?=\/\/)/g, "\\:")
    .replace(/(www)\./gi, "$1\\.");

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

// Nothing is escaped inside angle brackets or a code span, so an address can be used as it stands.
const escapeAroundAddresses = (line) => {
  let [escaped, rest] = ["", line];
  for (let found = ADDRESS.exec(rest); found; found = ADDRESS.exec(rest)) {
    const address = addressAtStartOf(found[0]);
    escaped += escapeText(rest.slice(0, found.index));
    escaped += /^www/i.test(address) ? `\`${address}\`` : `<${address}>`;
    rest = rest.slice(found.index + address.length);
  }
  return escaped + escapeText(rest);
};

const escapeLine = (line) =>
  escapeAroundAddresses(line)
    .replace(/^[-+=:]/, "\\$&")
    .replace(/^(\d+)([.)])(?=\s|$)/, "$1\\$2")
    .replace(/^[ \t]+/, (indent) => "&nbsp;".repeat(indent.length));

export const heading = (level, text) =>
  `${"#".repeat(level)} ${escapeLine(text.replace(/\n/g, " "))}`;

// One list entry. Further lines stay inside it, after a hard break.
export const bullet = (text, { depth = 0, checked } = {}) => {
  const indent = "  ".repeat(depth);
  const box = checked === undefined ? "" : `[${checked ? "x" : " "}] `;
  const lines = text.split("\n").map((line) => escapeLine(line) || "&nbsp;");
  return `${indent}- ${box}${lines.join(`  \n${indent}  `)}`;
};

// Entries for those of `texts` that are filled.
export const bullets = (texts, depth) =>
  texts.filter(Boolean).map((text) => bullet(text, { depth }));
