const PLAIN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const ONE_COMMA = /^[+-]?\d*,\d+$/;

// A number as people write it: 0.0000005, not 5e-7.
export const plainNumber = (value) => {
  const [, sign, first, rest = "", power] = /^(-?)(\d)(?:\.(\d+))?e(.+)$/.exec(value) ?? [];
  if (!power) return String(value);
  return power < 0
    ? `${sign}0.${"0".repeat(-power - 1)}${first}${rest}`
    : `${sign}${first}${rest.padEnd(Number(power), "0")}`;
};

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
