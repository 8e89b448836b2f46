// Splits text into lines that know their indent, bullet and box. This is not left to Markdown,
// which knows neither ・ nor ☐, and reads a list that is indented too far as code.

// "> 2% errors" is a comparison.
const QUOTE = /^\s*(?:>(?!=|\s?\d+(?!\d|[.)]\s))\s?)+/;
const BULLET = /^(?:[-*+–—－](?:\s+|$|(?=\[.?\]|[^ -~]))|[・･•●○◦▪‣◇◆■▼▶]\uFE0F?\s*)/u;
const NUMBER =
  /^(?:[(（]?[\d０-９]{1,3}(?:[.-]\d{1,3}){0,3}[.)．）](?![!-~０-９])|\(?[a-z][.)]\s|[①-⑳])\s*/;
// [1] is a footnote, and [x](…) a link.
const BRACKETS = /^(?:[[［]\s*[\]］]|[[［] ?[^\]\d]\uFE0F? ?[\]］](?![(:]))\s*/u;
const BOX_SYMBOL = /^[☐☑☒□▢❏◻◼◽◾⬜⬛✅✔✓❌❎🔲🔳]\uFE0F?\s*/u;
const RULE = /^([-=_*~^─━＝])(?: ?\1){2,}$/;

const firstMatch = (text, ...patterns) =>
  patterns.reduce((found, pattern) => found || (pattern.exec(text)?.[0] ?? ""), "");

// `kind` is "box", "entry" (of a list) or "text".
export const readMarkers = (typed) => {
  const bullet = firstMatch(typed, BULLET, NUMBER);
  const box = firstMatch(typed.slice(bullet.length), BRACKETS, BOX_SYMBOL);
  const kind = box ? "box" : bullet ? "entry" : "text";
  return { kind, bullet: bullet.trim(), text: typed.slice(bullet.length + box.length) };
};

export const isNumbered = ({ bullet }) => !!bullet && NUMBER.test(`${bullet} `);

export const looksLikeCommand = (text) => /^[a-z$./]/.test(text);

// Undoes what copying does to a text, and keeps the number of its lines.
export const tidied = (text) =>
  text
    .replace(/[\0\uFEFF\u200B]/g, "")
    .replace(/[\u00A0\u202F]/g, " ")
    .replace(/\r\n?/g, "\n");

const indentOf = (source) =>
  /^\s*/
    .exec(source)[0]
    .replace(/\t/g, "    ")
    .replace(/\u3000/g, "  ").length;

// The lines that are not blank. `at` is a line's number, and `gap` a blank line before it.
export const linesOf = (text, firstAt) => {
  const lines = [];
  let gap = true;
  text.split("\n").forEach((source, index) => {
    const quote = source && firstMatch(source, QUOTE);
    const typed = source.slice(quote.length).trim();
    if (typed) {
      const { kind, bullet, text } = RULE.test(typed) ? { kind: "rule" } : readMarkers(typed);
      const indent = indentOf(source) + (quote ? indentOf(source.slice(quote.length)) : 0);
      lines.push({ at: firstAt + index, kind, bullet, text, typed, quote, source, indent, gap });
    }
    gap = !typed;
  });
  return lines;
};
