// Guesses what the columns of a table are for.
import { readMarkers } from "./split";

const TASK_NAME =
  /^(?:(?:task|check(?:list)?|action|activity|to-?do)s?(?: (?:item|name|description))?|title|summary|(?:作業|確認|チェック|実施)(?:内容|項目|事項|名)?|タスク名?)$/i;
const STEP_NAME = /^(?:(?:item|step|requirement|control|gate)s?|criteri(?:a|on)|手順)$/i;
// The likeliest names of a title column come first.
const TITLE_NAMES = [
  TASK_NAME,
  STEP_NAME,
  /^(?:what|内容|項目名?)$/,
  /^(?:description|details?|概要|詳細)$/i,
];
const SECTION_NAME =
  /^(?:phase|stage|section|category|フェーズ|工程|区分|分類|カテゴリー?|大項目)$/i;
const PROGRESS_NAME =
  /^(?:owner|who|assignee|status|state|done|result|due|担当者?|状態|ステータス|結果|期限)$/i;
const OTHER_NAME =
  /^(?:#|no\.?|id|name|team|notes?|comments?|date|time|when|項番|番号|備考|時刻|時間)$/i;

const NAMES = [...TITLE_NAMES, SECTION_NAME, PROGRESS_NAME, OTHER_NAME];
export const isColumnName = (cell) => NAMES.some((name) => name.test(cell));

// A table with no such column is there to look things up in, as one of hosts is.
export const namesTasks = (cell) =>
  [TASK_NAME, STEP_NAME, PROGRESS_NAME].some((name) => name.test(cell));

export const isBox = (cell) => {
  const { kind, text } = readMarkers(cell);
  return kind === "box" && !text;
};

// A number, a time or a tick, which names nothing.
export const isFiller = (cell) => /^(?:\d[\d\s.,:/-]*|true|false)$/i.test(cell) || isBox(cell);

// Such as 1a, REL-12, Step 3 or B.
const isId = (cell) =>
  cell.length <= 12 && /^(?:step |手順)?(?:[!-~]*\d[!-~]*|[a-z①-⑳])$/i.test(cell);

// By its name, unless it mostly numbers the rows. Or else the column that has the most to say.
export const titleColumnOf = (names, columns) => {
  const worded = columns.map((cells) => cells.filter((cell) => !isFiller(cell) && !isId(cell)));
  const hasWords = (index) => worded[index].length * 2 > columns[index].length;
  for (const pattern of TITLE_NAMES) {
    const named = names.findIndex((name, index) => pattern.test(name) && hasWords(index));
    if (named >= 0) return named;
  }
  const weights = worded.map(
    (cells) => [...new Set(cells)].join(" ").replace(/\w{1,9}:\/\/\S*/g, "/").length,
  );
  return weights.reduce((best, weight, index) => (weight > weights[best] ? index : best), 0);
};

export const sectionColumnOf = (names) => names.findIndex((name) => SECTION_NAME.test(name));
