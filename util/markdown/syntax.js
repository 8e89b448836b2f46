// Builds Markdown in which the users' text renders exactly as typed.
const escapeLine = (line) =>
  line
    .replace(/[\\`*_[\]<>&~|#$@]/g, "\\$&")
    // A bare address would become a link, with the escapes inside it showing.
    .replace(/:(?=\/\/)/g, "\\:")
    .replace(/(www)\./gi, "$1\\.")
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

export const subBullet = (text) => bullet(text, { depth: 1 });
