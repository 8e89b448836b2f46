import { emptyPaste, itemsOfPaste, resultOfPaste } from "../../util/paste";
import { withPostFrom } from "../../util/paste/marks";

const itemsOf = (text, values) => itemsOfPaste({ ...emptyPaste(), text, ...values });
const under = (...headings) => headings.map((heading) => `## ${heading}\n- [ ] A`).join("\n");
const phasesOf = (text, values) => itemsOf(text, values).map(({ phase }) => phase);

test.each([
  [
    "unboxed parents",
    "- Rehearsal\n  - [ ] Drop\n- For real\n  - [ ] Drop",
    ["Rehearsal", "For real"],
  ],
  [
    "headings over indented boxes",
    "## DB\n    - [ ] A\n    - [ ] B\n## App\n- [ ] C",
    ["DB", "DB", "App"],
  ],
  ["a bold line", "- [ ] Tag the build\n**After deploy**\n- [ ] Smoke", [null, "After deploy"]],
  [
    "an underlined line",
    "Before launch\n=============\n☐ A\n☐ B",
    ["Before launch", "Before launch"],
  ],
  ["Japanese brackets", "【準備】\n・告知\n【確認】\n・ログ", ["準備", "確認"]],
  ["Japanese squares", "■準備\n□告知\n■確認\n□ログ", ["準備", "確認"]],
  ["lines with a colon", "DB:\n  - A\nApp:\n  - B", ["DB", "App"]],
  ["plain lines that name a time", "Before\nTag\nAfter deploy\nSmoke", ["Before", "After deploy"]],
  ["numbered lines over boxes", "1. Build\n[ ] A\n2. Ship\n[ ] B", ["Build", "Ship"]],
  [
    "nested headings, less the title",
    "# Plan\n## EU\n### DB\n- A\n## US\n### DB\n- A",
    ["EU › DB", "US › DB"],
  ],
  [
    "headings within a list",
    "- [ ] Patch\n  ### New hosts\n  - [ ] A\n  ### Old hosts\n\n  - [ ] A\n- [ ] Tell",
    [null, "New hosts", "Old hosts", null],
  ],
  [
    "a step that only names a time",
    "1. Ship\n2. Post-deploy validation:\n   - A",
    [null, "Post-deploy validation"],
  ],
  ["a parent that ends", "- DB\n  - [ ] A\n- [ ] B", ["DB", null]],
])("sections come from %s", (name, text, sections) => {
  expect(itemsOf(text).map(({ section }) => section)).toEqual(sections);
});

test("a heading too long for a section is shortened, and shown whole under Left out", () => {
  const long = "word ".repeat(50).trim();
  const { items, leftOut } = resultOfPaste({ ...emptyPaste(), text: under(long) });
  expect(items[0].section).toHaveLength(200);
  expect(leftOut[0].lines[0].text).toContain(long);
});

test.each([
  "After",
  "Post-release tasks",
  "After the deploy",
  "Post-release checks",
  "🚀 Deploy steps (10 min)",
  "Ａｆｔｅｒ",
  "ﾘﾘｰｽ後",
  "リリース後",
  "3. 事後確認",
])("“%s” is post-release", (heading) => expect(phasesOf(under(heading))).toEqual(["post"]));

test.each(["Before", "Pre-flight", "リリース前", "事前準備"])("“%s” is pre-release", (heading) => {
  expect(phasesOf(under(heading), { phase: "post" })).toEqual(["pre"]);
});

test.each([
  "Database",
  "Blog post",
  "After code freeze",
  "One week after",
  "After 17:00",
  "Rollback (dry run)",
  "Before and after",
  "リリース前後",
  "Deploy",
])("“%s” takes the default phase", (heading) => {
  expect(phasesOf(under(heading))).toEqual(["pre"]);
  expect(phasesOf(under(heading), { phase: "post" })).toEqual(["post"]);
});

test.each([
  ["Readiness|Deployment|Monitoring|Security validation", "pre pre pre pre"],
  ["Before|Deploy|Smoke tests|After", "pre post pre post"],
  ["Deploy|After", "pre post"],
  ["Before|Deploy|Before the cutover|After", "pre pre pre post"],
  ["リリース前|本番作業|リリース後", "pre post post"],
])("a bare deploy is post only between before and after: %s", (headings, phases) => {
  expect(phasesOf(under(...headings.split("|"))).join(" ")).toBe(phases);
});

test.each([
  ["Before the deploy", "Rollback plan", "pre required"],
  ["Before the deploy", "Rollback", "pre required"],
  ["After the deploy", "Database", "post required"],
  ["After the deploy", "Rollback", "post optional"],
  ["After the deploy", "Before the switch", "pre required"],
  ["Rollback", "Database", "post optional"],
  ["Rollback", "Approval", "pre required"],
  ["Deploy steps", "Backups", "pre required"],
])("under “%s”, the items of “%s” are %s", (outer, inner, expected) => {
  const [, { phase, level }] = itemsOf(`${under("Build")}\n## ${outer}\n### ${inner}\n- [ ] B`);
  expect(`${phase} ${level}`).toBe(expected);
});

test.each([
  ["a title that says after", "# Post-release checks\n## Logs\n- A", "post required"],
  ["a title that says before", "# Pre-release\n## Rollback\n- A", "pre required"],
  ["a title that says both", "# Pre- and post-release\n## After\n- A", "post required"],
  ["any other title", "# Rollback procedure\n## Backups\n- A", "pre required"],
  ["a label amid steps", "1. Migrate\n\n**Rollback:**\n- Restore\n\n2. Sign off", "pre required"],
  ["a label amid boxes", "- [ ] Migrate\nRollback:\n- Restore\n- [ ] Sign off", "pre required"],
  ["a lead-in", "## Deploy steps\nIn this order:\n1. A", "post required"],
  [
    "a bare Rollback over its plan",
    "## Rollback\n- Plan is written\n- Image is kept",
    "pre required",
  ],
  ["a plain line that reads Rollback", "Backups\nRollback\nSign-off", "pre required"],
])("the phase and level under %s", (name, text, expected) => {
  const { phase, level } = itemsOf(text).at(-1);
  expect(`${phase} ${level}`).toBe(expected);
});

test.each([
  ["Migrate (if applicable)", "recommended"],
  ["If applicable, migrate", "recommended"],
  ["告知する（該当する場合）", "recommended"],
  ["Run the tests (optional: with coverage)", "required"],
])("the item “%s” is %s", (title, level) => {
  expect(itemsOf(title)).toMatchObject([{ title, level }]);
});

test("a comment in an indented block is no heading", () => {
  const text = "## After the deploy\n\n    # warm the cache\n    warm all\n\n- [ ] A\n- [ ] B";
  const after = { section: "After the deploy", phase: "post" };
  expect(itemsOf(text)).toMatchObject([after, after]);
});

test("Post from here does not reach back to the first part of a section that resumes", () => {
  const text = "- [ ] A\n- DB\n  - [ ] B\n- [ ] C\n- CDN\n  - [ ] D";
  const { sections } = resultOfPaste({ ...emptyPaste(), text });
  const marks = withPostFrom({}, sections, sections[2].at);
  expect(phasesOf(text, { marks })).toEqual(["pre", "pre", "post", "post"]);
});

test.each([
  ["pre", ["Before", "Logs"]],
  ["post", ["Logs", "After", "Rollback"]],
])("a %s template skips the sections of the other phase", (phase, sections) => {
  const items = itemsOf(under("Before", "Logs", "After", "Rollback"), { phase, fixedPhase: true });
  expect(items).toMatchObject(sections.map((section) => ({ section, phase })));
});

test.each([
  ["Rollback", "post", "optional"],
  ["If the migration fails", "post", "optional"],
  ["切り戻し手順", "post", "optional"],
  ["障害発生時", "post", "optional"],
  ["Emergency response", "post", "optional"],
  ["トラブルシューティング", "post", "optional"],
  ["Emergency contacts", "pre", "required"],
  ["Rollback plan", "pre", "required"],
  ["Checks on the message broker", "pre", "required"],
  ["Sign-off on failover plan", "pre", "required"],
  ["Hypercare plan", "pre", "required"],
  ["切り戻し手順の確認", "pre", "required"],
  ["Security checks (not optional)", "pre", "required"],
  ["Mobile (if applicable)", "pre", "recommended"],
  ["障害対応の準備", "pre", "required"],
  ["Rollback readiness", "pre", "required"],
  ["切り戻しの準備", "pre", "required"],
  ["Extras (optional)", "pre", "optional"],
  ["推奨", "pre", "recommended"],
])("the items under “%s” are %s and %s", (heading, phase, level) => {
  expect(itemsOf(under("Preparation", heading))[1]).toMatchObject({ phase, level });
});

test("the user's phase, level and skip win over the guess", () => {
  const marks = { 0: { skipped: true }, 2: { phase: "pre", level: "recommended" } };
  expect(itemsOf(under("Build", "Rollback"), { marks })).toMatchObject([
    { section: "Rollback", phase: "pre", level: "recommended" },
  ]);
});

test("a title's own tag sets its level, until the user sets the section's", () => {
  const text = "Optional: warm the cache\n告知（推奨）\nTest the optional fields";
  const levelsOf = (marks) => itemsOf(text, { marks }).map(({ level }) => level);
  expect(levelsOf({})).toEqual(["optional", "recommended", "required"]);
  expect(levelsOf({ top: { level: "required" } })).toEqual(["required", "required", "required"]);
});
