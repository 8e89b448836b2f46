const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const NEEDS_MENDING = /[\0\r\uFEFF\uD800-\uDFFF]/;

// NUL, byte-order marks and half emoji do not survive SQLite or a UTF-8 file.
const mended = (text) =>
  text
    .replace(/[\0\uFEFF]/g, "")
    .replace(SURROGATES, (match) => (match.length === 2 ? match : "\uFFFD"))
    .replace(/\r\n?/g, "\n");

export const cleanText = (text) => (NEEDS_MENDING.test(text) ? mended(text) : text).trim();

// Counts code points only when the cheap UTF-16 length leaves the answer open.
export const fitsIn = (text, max) =>
  text.length <= max || (text.length <= max * 2 && [...text].length <= max);

export const shorten = (text, max) =>
  fitsIn(text, max) ? text : `${[...text.slice(0, max * 2)].slice(0, max - 1).join("")}…`;

// Zero-width spaces and joiners, direction marks and fillers, which a paste can bring along unseen.
const BLANK =
  /^[\s\u00AD\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFFA0]*$/;
export const looksBlank = (text) => BLANK.test(text);
