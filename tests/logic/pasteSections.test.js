import { emptyPaste, itemsOfPaste, resultOfPaste } from "../../util/paste";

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
  "One week after",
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
  "Before and after",
  "リリース前後",
  "Deploy",
])("“%s” takes the default phase", (heading) => {
  expect(phasesOf(under(heading))).toEqual(["pre"]);
  expect(phasesOf(under(heading), { phase: "post" })).toEqual(["post"]);
});

test("the deploy and its checks are post-release once a section has said what comes before", () => {
  const text = under("Validation", "Before", "Deploy", "Smoke tests", "Approvals");
  expect(phasesOf(text)).toEqual(["pre", "pre", "post", "post", "pre"]);
});

test("an outer heading decides the phase", () => {
  expect(phasesOf("# Now\n- A\n# After\n## Preparation of 2.1\n- B")).toEqual(["pre", "post"]);
});

test.each([
  ["Rollback", "post", "optional"],
  ["If the migration fails", "post", "optional"],
  ["切り戻し手順", "post", "optional"],
  ["障害発生時", "post", "optional"],
  ["Emergency response", "post", "optional"],
  ["トラブルシューティング", "post", "optional"],
  ["Emergency contacts", "pre", "required"],
  ["障害対応の準備", "pre", "required"],
  ["Rollback readiness", "pre", "required"],
  ["切り戻しの準備", "pre", "required"],
  ["Extras (optional)", "pre", "optional"],
  ["推奨", "pre", "recommended"],
])("the items under “%s” are %s and %s", (heading, phase, level) => {
  expect(itemsOf(under("Build", heading))[1]).toMatchObject({ phase, level });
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
