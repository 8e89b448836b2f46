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
  "\\bemergency (?:procedure|response|step)",
  "切り?戻し|ロールバック|トラブルシュー|(?:障害|緊急)対応",
  "(?:障害|失敗|異常|緊急|問題|トラブル).{0,6}(?:時|とき|場合)",
);
// Being ready to roll back is part of every release, and so is "Deploy and rollback".
const PRECAUTION = words(
  "\\b(?:read(?:y|iness)|prepar|rehears|drill|test)",
  "準備|リハーサル|訓練",
  "(?:\\band|[&/・と]) ?(?:roll|切|ロール)",
);
const OPTIONAL = /\b(?:optional|nice.to.have)\b|任意/i;
const RECOMMENDED = /\brecommended\b|推奨/i;

const levelOf = (text) =>
  OPTIONAL.test(text) ? "optional" : RECOMMENDED.test(text) ? "recommended" : null;

// Only a tag counts in a title: "Optional: …" or "…（任意）", but not "Test the optional fields".
const LEVEL_TAG = /(?:^|[(（[【])(?:optional|recommended|任意|推奨)[:：)）\]】]/i;
export const levelTagOf = (title) => levelOf(LEVEL_TAG.exec(title)?.[0] ?? "");

// Without numbers, emoji and remarks in brackets: "3. 🚀 Deploy (10 min)" is "Deploy".
const bare = (heading) =>
  heading
    .slice(0, 200)
    .normalize("NFKC")
    .replace(/\([^()]*\)|\b(?:phase|step|stage) \d+/gi, "")
    .replace(/[^a-z\u3041-\u30FF\u4E00-\u9FFF]+/gi, " ")
    .trim();

// `time` is "before", "during", "checking", "after" or "failure". It and `level` may be null.
export const meaningOf = (heading) => {
  const name = bare(heading);
  const [before, after] = [BEFORE, AFTER].map((time) => time.test(name) || time.test(heading));
  const level = levelOf(heading);
  if (FAILURE.test(heading) && !PRECAUTION.test(heading)) return { time: "failure", level };
  if (before !== after) return { time: before ? "before" : "after", level };
  return { time: DURING.test(name) ? "during" : CHECKING.test(name) ? "checking" : null, level };
};

const ONLY_A_TIME = words(
  `^(?:before|after|pre|post)(?: ?(?:the )?${EVENT}\\w*)?(?: (?:check(?:s|list)|steps|tasks|verification|validation))?$`,
  "^(?:preparation|roll ?back(?: steps| procedure))$|^rollback$",
  `^(?:${EVENT_JA}[前後]|事[前後]|切り?戻し)(?:準備|作業|確認|手順)?$`,
);

// "After deploy" is a heading however it is written, and "Check the logs after deploy" is not.
export const namesOnlyATime = (text) => text.length <= 40 && ONLY_A_TIME.test(bare(text));

const BACKGROUND = words(
  "^(?:(?:table of )?contents|overview|purpose|scope|background|assumptions|glossary|see also)$",
  "^(?:\\w+ )?(?:references?|tips|contacts|history)$|^related\\b",
  "^(?:目次|概要|目的|背景|はじめに|用語集?)$|^(?:参考|関連).{0,6}$|(?:連絡先|[変改更].履歴)$",
);

export const namesBackground = (heading) => BACKGROUND.test(bare(heading));
