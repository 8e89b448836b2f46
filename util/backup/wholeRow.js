// A backup nests 6 deep, and the streaming parser's work on each value grows with the depth.
export const MAX_DEPTH = 32;
// Inside the file's object and a table's array.
export const TABLE_DEPTH = 2;

const OPENING = /[ \t\r\n]*\{/y;
// All up to the next bracket, taking strings whole so as to pass over the brackets in them.
const TO_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*/y;
const COMMA = /[ \t\r\n]*,/y;

// Where a match that starts at `at` ends, or 0 if there is none.
const past = (pattern, text, at) => {
  pattern.lastIndex = at;
  pattern.test(text);
  return pattern.lastIndex;
};

// Where the object after `start` ends, judged by its brackets alone, or 0 if that is not in sight.
export const rowEnd = (text, start) => {
  let at = past(OPENING, text, start);
  for (let depth = TABLE_DEPTH + 1; at > 0 && depth > TABLE_DEPTH; at += 1) {
    at = past(TO_BRACKET, text, at);
    const mark = text[at];
    if (mark === "}" || mark === "]") depth -= 1;
    else if ((mark === "{" || mark === "[") && depth < MAX_DEPTH) depth += 1;
    else return 0;
  }
  return at;
};

// The row after `start` with the comma that follows it, as { row, next }. Returns null for
// anything else: a table's last row, one that `text` cuts short, or one that is not valid JSON.
export const wholeRowAt = (text, start) => {
  const end = rowEnd(text, start);
  const next = end && past(COMMA, text, end);
  if (!next) return null;
  try {
    return { row: JSON.parse(text.slice(start, end)), next };
  } catch {
    return null;
  }
};
