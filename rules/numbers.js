const PLAIN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const ONE_COMMA = /^[+-]?\d*,\d+$/;

// Reads a number as people type it. Returns { value } or { fault }.
export const readNumber = (typed) => {
  // Japanese keyboards give a long-vowel mark for the minus key and 。 for the point.
  const text = typed
    .normalize("NFKC")
    .trim()
    .replace(/^[−ー‐–]/, "-")
    .replace("。", ".");
  if (!text) return { fault: "required" };
  // NFKC would turn 10² into 102.
  if (/[²³¹⁰-₉①-⑳]/.test(typed)) return { fault: "notNumber" };

  const grouped = GROUPED.test(text);
  const decimalComma = ONE_COMMA.test(text);
  if (grouped && decimalComma) return { fault: "ambiguousNumber" };
  if (!grouped && !decimalComma && !PLAIN.test(text)) return { fault: "notNumber" };

  const value = Number(text.replace(/,/g, grouped ? "" : "."));
  // Adding zero turns -0 into 0, which is what JSON would store.
  return Number.isFinite(value) ? { value: value + 0 } : { fault: "hugeNumber" };
};
