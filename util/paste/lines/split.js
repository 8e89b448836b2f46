// Splits text into lines that know their indent, bullet and box. This is not left to Markdown,
// which knows neither ・ nor ☐, and reads a list that is indented too far as code.

// "> 2% errors" is a comparison.
const QUOTE = /^\s*(?:>(?!=|\s?\d+(?!\d|[.)]\s))\s?)+/;
const BULLET = /^(?:[-*+–—－](?:\s+|$|(?=\[.?\]|[^ -~]))|[・･•●○◦▪‣◇◆■▼▶]\uFE0F?\s*)/u;
const NUMBER =
  /^(?:[(（]?[\d０-９]{1,3}(?:[.-]\d{1,3}){0,3}[.)．）](?![!-~０-９])|\(?[a-z][.)]\s|[①-⑳])\s*/;
// [必] and ❌ say something, so they are no boxes. [x](…) is a link.
const BRACKETS = /^(?:[[［]\s*[\]］]|[[［] ?[-xｘ×vo*/~_✓✔✅○レ済]\uFE0F? ?[\]］](?![(:]))\s*/iu;
const SQUARE = /^[☐☑☒□▢❏◻◼◽◾⬜⬛🔲🔳]\uFE0F?\s*/u;
const TICK = /^[✅✔✓](?![\uFE0F\s*]*(?:expect|期待|想定))\uFE0F?\s*/iu;
const RULE = /^([-=_*~^─━＝])(?: ?\1){2,}$/;

const firstMatch = (text, ...patterns) =>
  patterns.reduce((found, pattern) => found || (pattern.exec(text)?.[0] ?? ""), "");

// `kind` is "box", "entry" (of a list) or "text". A box that `isTick` is drawn as ✅ or ✓.
export const readMarkers = (typed) => {
  const bullet = firstMatch(typed, BULLET, NUMBER);
  const box = firstMatch(typed.slice(bullet.length), BRACKETS, SQUARE, TICK);
  const kind = box ? "box" : bullet ? "entry" : "text";
  const text = typed.slice(bullet.length + box.length);
  return { kind, bullet: bullet.trim(), text, isTick: TICK.test(box) };
};

export const isListed = ({ kind }) => kind === "box" || kind === "entry";

export const isNumbered = ({ bullet }) => !!bullet && NUMBER.test(`${bullet} `);

export const listStyleOf = (line) => (isNumbered(line) ? "number" : line.bullet ? "dot" : "bare");

export const endsInColon = ({ typed }) => /[:：]\**$/.test(typed.slice(-3));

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

export const splitLines = (sources, firstAt) => {
  const lines = [];
  let gap = true;
  sources.forEach((source, index) => {
    const quote = source && firstMatch(source, QUOTE);
    const typed = source.slice(quote.length).trim();
    if (typed) {
      const markers = RULE.test(typed) ? { kind: "rule", text: typed } : readMarkers(typed);
      const indent = indentOf(source) + (quote ? indentOf(source.slice(quote.length)) : 0);
      lines.push({ at: firstAt + index, typed, quote, source, indent, gap, ...markers });
    }
    gap = !typed;
  });
  return lines;
};

// Code is kept as it was typed, less the margin of its block's `first` line.
export const asCode = (line, first) => {
  const typed = line.source.slice(Math.min(first.indent, line.source.search(/\S/))).trimEnd();
  return { ...line, kind: "code", bullet: "", typed, text: typed, indent: first.indent };
};
