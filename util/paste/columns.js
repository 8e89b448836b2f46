// Guesses what the columns of a table are for.
import { readMarkers } from "./lines";

// The likeliest names of a title column come first.
const TITLE_NAMES = [
  /^(?:(?:task|check(?:list)?|action|activity|to-?do)s?(?: (?:item|name|description))?|title|summary|(?:作業|確認|チェック|実施)(?:内容|項目|事項|名)?|タスク名?)$/i,
  /^(?:(?:item|step|requirement|control|gate)s?|criteri(?:a|on)|what|手順|内容|項目名?)$/i,
  /^(?:description|details?|概要|詳細)$/i,
];
const SECTION_NAME =
  /^(?:phase|stage|section|category|フェーズ|工程|区分|分類|カテゴリー?|大項目)$/i;
const OTHER_NAME =
  /^(?:#|no\.?|id|name|owner|who|team|assignee|status|state|result|notes?|comments?|due|date|time|when|項番|番号|担当者?|状態|ステータス|結果|備考|期限|時刻|時間)$/i;

const NAMES = [...TITLE_NAMES, SECTION_NAME, OTHER_NAME];
export const isColumnName = (cell) => NAMES.some((name) => name.test(cell));

export const isBox = (cell) => {
  const { kind, text } = readMarkers(cell);
  return kind === "box" && !text;
};

// A number, a time or a tick, which names nothing.
export const isFiller = (cell) => /^(?:\d[\d\s.,:/-]*|true|false)$/i.test(cell) || isBox(cell);

// By its name, or else the column that has the most to say without repeating itself.
export const titleColumnOf = (names, rows) => {
  const said = names.map(() => new Set());
  for (const { cells } of rows) {
    cells.forEach((cell, column) => cell && !isFiller(cell) && said[column].add(cell));
  }
  const weights = said.map((cells) => [...cells].join("").replace(/\w{1,9}:\/\/\S*/g, "/").length);
  for (const pattern of TITLE_NAMES) {
    const named = names.findIndex((name, column) => pattern.test(name) && weights[column] > 0);
    if (named >= 0) return named;
  }
  return weights.reduce((best, weight, column) => (weight > weights[best] ? column : best), 0);
};

export const sectionColumnOf = (names) => names.findIndex((name) => SECTION_NAME.test(name));
