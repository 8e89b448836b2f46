// What a heading says about its items: when they are done, and whether they must be.
const words = (...parts) => new RegExp(parts.join("|"), "i");

const EVENT =
  "(?:releas|deploy|launch|go(?:ing)?.live|roll.?out|cut.?over|publi|ship|change|migrat|upgrad|maintenance|implementation|flight)";
const EVENT_JA = "(?:リリース|デプロイ|公開|反映|本番|作業|切り?替え?|移行|適用|実施)";

const BEFORE = words(
  "\\b(?:before(?:hand)?|prior to|pre|prep|preparations?|prerequisites?|preconditions?|readiness)\\b",
  `\\bpre${EVENT}`,
  "^prepare$",
  `${EVENT_JA}直?前|事前|準備|前日|前提`,
);
const AFTER = words(
  `\\b(?:after|post)\\W?(?:the |a |you |we )?(?:production )?${EVENT}`,
  "^post$|\\bafter(?:wards?)?$|\\b(?:follow.?ups?|hypercare|post.?checks?)\\b",
  `${EVENT_JA}(?:完了|直)?後|事後|翌日|前後`,
);
const DURING = words(
  `^(?:during (?:the )?|production )?(?:${EVENT}(?:e|ing|ment|sh|shing)?|execution)(?: (?:steps|day|procedure|process|sequence|creation))?$`,
  `^(?:本番)?(?:${EVENT_JA}|当日)(?:作業|手順|当日|実施|中)?$`,
);
const CHECKING = /\b(?:smoke|verif|validat|monitor|health)|動作確認|疎通|監視/i;
const FAILURE = words(
  "\\b(?:roll(?:ing)?.?back|back.?out|revert|abort|troubleshooting|contingency)\\b|^recovery$",
  "\\b(?:if|when|on|in case)\\b.{0,60}\\b(?:fail|wrong|broke|emergenc|problem)",
  "切り?戻し|ロールバック|(?:障害|失敗|異常|緊急|問題|トラブル).{0,6}(?:時|場合)",
);
// Being ready to roll back is part of every release, and so is "Deploy and rollback".
const PRECAUTION = words(
  "\\b(?:read(?:y|iness)|prepar|rehears|drill|test)",
  "準備|リハーサル|訓練",
  "(?:\\band|[&/・と]) ?(?:roll|切|ロール)",
);
const OPTIONAL = /\b(?:optional|nice.to.have)\b|任意/i;
const RECOMMENDED = /\brecommended\b|推奨/i;

// Without numbers, emoji and remarks in brackets: "3. 🚀 Deploy (10 min)" is "Deploy".
const bare = (heading) =>
  heading
    .slice(0, 200)
    .replace(/[(（][^()（）]*[)）]|\b(?:phase|step|stage) \d+/gi, "")
    .replace(/[^a-z\u3041-\u30FF\u4E00-\u9FFF]+/gi, " ")
    .trim();

// `time` is "before", "during", "checking", "after" or "failure". It and `level` may be null.
export const meaningOf = (heading) => {
  const name = bare(heading);
  const [before, after] = [BEFORE, AFTER].map((time) => time.test(name) || time.test(heading));
  const level = OPTIONAL.test(heading)
    ? "optional"
    : RECOMMENDED.test(heading)
      ? "recommended"
      : null;
  if (FAILURE.test(heading) && !PRECAUTION.test(heading)) return { time: "failure", level };
  if (before !== after) return { time: before ? "before" : "after", level };
  return { time: DURING.test(name) ? "during" : CHECKING.test(name) ? "checking" : null, level };
};

const ONLY_A_TIME = words(
  `^(?:before|after|pre|post)(?: ?(?:the )?${EVENT}\\w*)?(?: (?:checks|steps|tasks))?$`,
  "^(?:preparation|roll ?back(?: steps| procedure))$|^rollback$",
  `^(?:${EVENT_JA}[前後]|事[前後]|切り?戻し)(?:準備|作業|確認|手順)?$`,
);

// "After deploy" is a heading however it is written, and "Check the logs after deploy" is not.
export const namesOnlyATime = (text) => text.length <= 40 && ONLY_A_TIME.test(bare(text));
