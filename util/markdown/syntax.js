// Builds Markdown in which the users' text renders exactly as typed.

// Japanese runs on with no space, so it is part of an address only where a path or value starts.
const ADDRESS =
  /((?:https?:\/\/|\bwww\.)[a-z\d](?:[!#-;=?-[\]-_a-~]|(?<=[/=#])[^\0-\x7F\s\u3000-\u303F\uFF00-\uFF65]+)*)/i;

const escapeText = (text) =>
  text
    .replace(/[\\`*_[\]<>&~|#$@]/g, "\\$&")
    // What is left of an address would become a link, with the escapes inside it showing.
    .replace(/:(?=\/\/)/g, "\\:")
    .replace(/(www)\./gi, "$1\\.");

// Nothing is escaped inside angle brackets or a code span, so the address can be used as it stands.
const keepAddress = (found) => {
  const closers = `.,;:!?'${found.includes("(") ? "" : ")"}${found.includes("[") ? "" : "]"}`;
  let end = found.length;
  while (closers.includes(found[end - 1])) end -= 1;
  const address = found.slice(0, end);
  return (/^www/i.test(address) ? `\`${address}\`` : `<${address}>`) + escapeText(found.slice(end));
};

const escapeLine = (line) =>
  line
    .split(ADDRESS)
    .map((part, index) => (index % 2 ? keepAddress(part) : escapeText(part)))
    .join("")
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
