import { cleanText } from "./text";

// Letters whose stroke is no separate mark, and the sigma that lower case gives a word's end.
const PLAIN_LETTERS = { ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };
const JAPANESE = "[\\u3005\\u3040-\\u30FF\\u3400-\\u9FFF]";
const SPACE_IN_JAPANESE = new RegExp(`(?<=${JAPANESE}) +(?=${JAPANESE})`, "g");

// Ignores case, width, the curl of quotes and the accents of Latin letters.
// The marks of kana stay: ハ is not バ.
export const foldForSearch = (text) =>
  cleanText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[øłđıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/([a-z])[\u0300-\u036F]+/g, "$1")
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟]/g, '"')
    .normalize("NFC");

// Longest first, since that one rules out the most.
export const searchWords = (search) =>
  foldForSearch(search)
    .split(/\s+/)
    .sort((a, b) => b.length - a.length);

const SEARCHED = ["title", "serviceName", "version", "owner", "approver", "changeSummary"];

// Words are found apart, so without such spaces here they match whether they are typed or not.
export const searchTextOf = (release) =>
  foldForSearch(
    [
      ...SEARCHED.map((field) => release[field]),
      ...release.customFields.map(({ value }) => value),
    ].join("\n"),
  ).replace(SPACE_IN_JAPANESE, "");
