// What a heading or a tag says. Whatever can take an item out of the gate must match as a whole,
// and docs/paste.md lists it.
const anywhere = (...forms) => new RegExp(forms.join("|"), "i");
const asAWhole = (...forms) => new RegExp(`^(?:${forms.join("|")})$`, "i");

const EVENT = "(?:the )?(?:deploy(?:ment|ing)?|releas(?:e|ing)|launch|go live|cutover)";
const WORK = "(?: (?:checks|checklist|steps|tasks|verification|validation|monitoring))?";
const EVENT_JA = "(?:本番)?(?:リリース|デプロイ|公開|反映|作業)";
const WORK_JA = "(?:の?(?:(?:動作)?確認|作業|手順|チェック(?:リスト)?|監視|項目))?";

const CLOSED_LIST = Object.entries({
  after: asAWhole(`(?:after|post)(?: ?${EVENT})?${WORK}`, `(?:${EVENT_JA}後|事後)${WORK_JA}`),
  deploySteps: asAWhole("deploy(?:ment)? (?:steps|procedure)", "(?:本番)?デプロイ手順"),
  deploy: asAWhole(`(?:during |production )?${EVENT}(?: steps)?`, `${EVENT_JA}(?:作業|手順)?`),
  failure: asAWhole(
    "roll ?back(?: steps| procedures?)?|troubleshooting|emergency (?:procedures?|response)",
    `if (?:${EVENT}|the migration|something) (?:fails|goes wrong)`,
    "(?:切り?戻し|ロールバック)(?:手順)?|トラブルシューティング|障害(?:発生)?時(?:の対応)?",
  ),
});
const ONLY_BEFORE = asAWhole(
  `(?:before|pre)(?: ?${EVENT})?${WORK}|preparation`,
  `(?:${EVENT_JA}前|事前)(?:準備)?${WORK_JA}`,
);

// These keep an item in the gate, so one word is enough. "Before and after" says neither.
const BEFORE = anywhere(
  "\\b(?:before|pre)\\b(?!\\W+(?:and |or )?(?:after|post)\\b)",
  `\\b(?:pre${EVENT}|preflight|prechecks?|beforehand|prior to|prep|preparations?|prerequisites?|preconditions?|readiness)\\b|^\\W*prepare$`,
  "[^\\s名午以]前(?![後回])|準備|前日|前提",
);
const CHECK = anywhere(
  "\\b(?:plan|approval|sign.?off|review|contact)s?\\b",
  "計画|承認|レビュー|連絡先",
);

const LEVEL_WORDS = {
  optional: "optional|nice to have|任意",
  recommended: "recommended|if applicable|推奨|該当する場合",
};
const ANY_LEVEL = Object.values(LEVEL_WORDS).join("|");
const LEVEL_NAMES = Object.entries(LEVEL_WORDS).map(([level, words]) => [
  level,
  asAWhole(`(?:${words})${WORK}${WORK_JA}`),
]);
// "Optional: …" or "…（任意）", but not "Test the optional fields" or "(not optional)".
const LEVEL_TAG = anywhere(
  `[(（[［【「](${ANY_LEVEL})[)）\\]］】」]`,
  `^(${ANY_LEVEL})[:：]`,
  "^(if applicable|該当する場合)[,、は]",
);

const BACKGROUND = asAWhole(
  "(?:table of )?contents|overview|purpose|scope|background|assumptions|glossary|see also",
  "(?:\\w+ )?(?:references?|tips|contacts|history)|related\\b.*",
  "目次|概要|目的|背景|はじめに|用語集?|(?:参考|関連).{0,6}|.*(?:連絡先|[変改更].履歴)",
);

const NUMBERING =
  /^[^\p{L}\d]*(?:(?:step|phase|stage|手順|ステップ|フェーズ) ?)?\d{1,2}(?:[.-]\d+)*(?!\d)/iu;
const DURATION = /\((?:[\d\s:~〜–-]|min(?:ute)?s?|hours?|days?|weeks?|分|時間|日)+\)/i;

const folded = (heading) => heading.slice(0, 200).normalize("NFKC");

// Without its number, symbols, duration and tag: "3. 🚀 Deploy (10 min)" is "Deploy".
const wordsOf = (heading) =>
  [NUMBERING, DURATION, /^[\s.:)]+/, LEVEL_TAG]
    .reduce((text, extra) => text.replace(extra, ""), folded(heading))
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim();

const lookUp = (list, words) => list.find(([, form]) => form.test(words))?.[0] ?? null;

// "before", a key of the closed list, "check" for a plan or the like, or null.
export const topicOf = (heading) => {
  if (BEFORE.test(heading.normalize("NFKC"))) return "before";
  return lookUp(CLOSED_LIST, wordsOf(heading)) ?? (CHECK.test(heading) ? "check" : null);
};

// In a list of checks, a bare "Rollback" stands over such items as "The plan is written".
export const asksForRollbackPlan = (heading, title) =>
  /\bplan\b|計画/i.test(title) && /^(?:roll ?back|切り?戻し|ロールバック)$/i.test(wordsOf(heading));

export const levelTagOf = (title) =>
  lookUp(LEVEL_NAMES, LEVEL_TAG.exec(title)?.slice(1).find(Boolean) ?? "");

export const levelOfHeading = (heading) =>
  levelTagOf(heading) ?? lookUp(LEVEL_NAMES, wordsOf(heading));

// "After deploy" is a heading however it is written. "Deploy" and "Check it after deploy" are tasks.
export const namesOnlyATime = (text) => {
  if (text.length > 40) return false;
  const words = wordsOf(text);
  return ONLY_BEFORE.test(words) || ![null, "deploy"].includes(lookUp(CLOSED_LIST, words));
};

export const namesBackground = (heading) =>
  BACKGROUND.test(wordsOf(folded(heading).replace(/\(.*\)/, "")));

export const startsWithNumber = (heading) => NUMBERING.test(folded(heading));
