import { createMemoryStore } from "../../data/memoryStore";
import { createDriver, itemOf } from "./driver";

// Each text in English and Japanese.
const WORDS = {
  waiting: ["Payment retries", "決済リトライの改善"],
  watched: ["Search index rebuild", "検索インデックスの再構築"],
  undone: ["Token rotation", "トークンのローテーション"],
  upcoming: ["Invoice layout", "請求書レイアウトの変更"],
  owner: ["Payments team", "決済チーム"],
  approver: ["Duty manager", "当番マネージャー"],
  impact: ["All card payments", "すべてのカード決済"],
  criteria: ["Errors above 1% for 5 minutes", "エラー率1%超が5分間継続"],
  plan: ["Redeploy the previous tag", "ひとつ前のタグを再デプロイする"],
  migration: ["Migration tested on staging", "ステージングでマイグレーションを確認"],
  snapshot: ["Database snapshot taken", "DBのスナップショットを取得"],
  load: ["Load test passed", "負荷試験に合格"],
  support: ["Support team told", "サポートチームへ連絡"],
  notes: ["Release notes drafted", "リリースノートの下書き"],
  smoke: ["Smoke test in production", "本番でスモークテスト"],
  how: ["Run it against a copy of last night's data.", "前夜のデータの複製に対して実行する。"],
  waived: ["Covered by last week's run", "先週の試験で確認済みのため"],
  wait: ["The snapshot job is still running", "スナップショットの取得が終わっていないため"],
  go: ["Staging is clean and on-call is ready", "ステージングに問題がなく、当番も待機済み"],
  why: ["Sign-in errors reached 4%", "ログインのエラー率が4%に達したため"],
  errors: ["Error rate", "エラー率"],
  logs: ["Error logs are quiet", "エラーログの確認"],
  standard: ["Standard deploy", "標準デプロイ"],
  downtime: ["Expected downtime", "想定停止時間"],
  none: ["None", "なし"],
};

// A few releases that between them reach every screen, as a backup and the texts in it.
export const sampleData = async (language, releaseStore = createMemoryStore()) => {
  const w = Object.fromEntries(
    Object.entries(WORDS).map(([key, texts]) => [key, texts[language === "ja" ? 1 : 0]]),
  );
  const hour = Math.floor(Date.now() / 3_600_000);
  const inHours = (hours) => new Date((hour + hours) * 3_600_000).toISOString();
  let minutesAgo = 180;
  const app = createDriver(releaseStore, {
    now: () => new Date(Date.now() - 60_000 * minutesAgo--).toISOString(),
  });
  const items = [
    itemOf(w.migration, { blocking: true }),
    itemOf(w.snapshot, { blocking: true }),
    itemOf(w.load, { blocking: true }),
    itemOf(w.support, { description: w.how }),
    itemOf(w.notes, { level: "optional" }),
    itemOf(w.smoke, { phase: "post", description: "shopctl smoke --env production" }),
  ];
  const release = (title, serviceName, version, hours, fields) =>
    app.create(
      {
        title,
        serviceName,
        version,
        scheduledAt: inHours(hours),
        owner: w.owner,
        rollbackCriteria: w.criteria,
        ...fields,
      },
      items,
    );

  await app.addTemplate(w.standard, "pre", items.slice(0, 5));
  await release(w.upcoming, "billing", null, 72, { risk: "low" });

  const waiting = await release(w.waiting, "payments-api", "v4.12.0", 5, {
    risk: "high",
    approver: w.approver,
    impactScope: w.impact,
  });
  await app.tick(waiting, w.migration);
  await app.advance(waiting);
  await app.onItem(waiting, "deleteItems", w.load, { confirmed: true, reason: w.waived });

  const watched = await app.bringTo(await release(w.watched, "search", "v2.3.1", -2), "monitoring");
  await app.addCheckpoint(watched, w.logs, 15);
  await app.addMetric(
    watched,
    { name: w.errors, unit: "%", threshold: 1, direction: "below" },
    0.4,
    2.5,
  );

  const undone = await release(w.undone, "auth", "v1.9.0", -3, {
    rollbackPlan: w.plan,
    expectedDurationMin: 30,
    customFields: [{ label: w.downtime, value: w.none }],
  });
  await app.advance(undone);
  await app.decide(undone, "nogo", w.wait, w.owner);
  for (const title of [w.migration, w.snapshot, w.load]) await app.tick(undone, title);
  await app.decide(undone, "go", w.go, w.approver);
  await app.act(undone, "editDetails", { fields: { version: "v1.9.1" } });
  await app.advance(undone, { confirmed: true });
  await app.act(undone, "rollBack", { fields: { reason: w.why } });
  await app.act(undone, "close", { confirmed: true });

  return { words: w, backup: await app.exportText() };
};

export const ENGLISH_DATE_WORD =
  /\b(Sun|Mon|Tue|Wed|Thu|Fri|Sat|Jan|Feb|Mar(?!k)|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Today|AM|PM)/;
