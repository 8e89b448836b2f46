import { readFileSync } from "node:fs";
import { emptyPaste, itemsOfPaste, resultOfPaste } from "../../util/paste";
import { withMark } from "../../util/paste/marks";

const pasteOf = (text, marks = {}) => ({ ...emptyPaste(), text, marks });
const itemsOf = (text, marks) => itemsOfPaste(pasteOf(text, marks));
const titlesOf = (text, marks) => itemsOf(text, marks).map(({ title }) => title);
const pairsOf = (key, text, marks) => itemsOf(text, marks).map((item) => [item.title, item[key]]);
const checklist = readFileSync("tests/fixtures/checklist.md", "utf8");

test("a checklist gives its task boxes, in sections, joined and with repeats", () => {
  const before = { section: "Before the deploy", phase: "pre", level: "required", blocking: false };
  expect(itemsOf(checklist)).toMatchObject([
    { ...before, title: "Tag <version>", description: null, indent: 0 },
    { ...before, title: "Push it with git push --tags", description: null, indent: 1 },
    {
      title: "Read the runbook and sign the hand-over note",
      description: "https://example.com/run_book",
    },
    { title: "データベースのバックアップを取得する", section: "本番作業" },
    { title: "Tag <version>", description: null },
  ]);
});

test.each([
  ["CRLF and a byte-order mark", (text) => `\uFEFF${text.replace(/\n/g, "\r\n")}`],
  ["an indent on every line", (text) => text.replace(/^/gm, "      ")],
  ["no-break spaces", (text) => text.replace(/ /g, "\u00A0")],
  ["blank lines around it", (text) => `\n \n${text}\n\n`],
  ["a quote mark on every line", (text) => text.replace(/^/gm, "> ")],
])("it reads the same with %s", (name, resave) => {
  expect(itemsOf(resave(checklist))).toEqual(itemsOf(checklist));
});

test.each([
  ["boxes outside a comment", "- [x] Tag <v>\n  * [ ] Push\n<!--\n- [ ] No\n-->", "Tag <v>|Push"],
  ["boxes with any mark", "- [X] Write\n- [-] Run\n- [ ] Publish", "Write|Run|Publish"],
  ["boxes as people type them", "-[ ] A\n[] B\n- [\u3000]三\n［済］四", "A|B|三|四"],
  ["box symbols and emoji", "Notes.\n☐ A\n✅ B\n- ⬜ C\n☑️ D\n□E", "A|B|C|D|E"],
  ["filled squares among empty ones", "■ A\n■ B\n□ C", "A|B|C"],
  ["entries beside a link and a footnote", "- [x](./a) one\n- Two\n\n[1] Source", "x one|Two"],
  ["entries, where there is no box", "Intro.\n\n- One\n3. Three\n(4) Four", "One|Three|Four"],
  ["Japanese bullets", "・一\n●二\n①三\n４．四\n-\u3000五", "一|二|三|四|五"],
  ["a word processor's bullets", "•\tOne\n•\tTwo", "One|Two"],
  ["plain lines", "# Title\nOne\nTwo\n---\nThree", "One|Two|Three"],
  ["indented plain lines", "One\n\tTwo\n    Three", "One|Two|Three"],
  [
    "lines that start with a figure",
    "1.5 GB free\n-5% at most\n> 2% stops",
    "1.5 GB free|-5% at most|> 2% stops",
  ],
  ["nothing but headings", "# Drain\n# Install\n# Put back", "Drain|Install|Put back"],
  ["a task indented too far", "- [ ] One\n          - [ ] Two", "One|Two"],
  ["a details element", "<details>\n- [ ] One\n<!-- - [ ] No -->\n</details>", "One"],
  ["tasks between two rules", "---\n- [ ] One\n---\n- [ ] Two", "One|Two"],
  ["tasks after a fence that is never closed", "- [ ] One\n```\nls\n- [ ] Two", "One|Two"],
  ["a text that is one code block", "```md\n- [ ] One\n- [ ] Two\n```\n", "One|Two"],
  ["a label in brackets", "[DB]: backup\nRun deploy.sh", "[DB]: backup|Run deploy.sh"],
  ["a line with a cross", "- ❌ Restart the primary", "❌ Restart the primary"],
  ["tagged lines", "[必] 退避\n[任] 告知", "[必] 退避|[任] 告知"],
  ["marked lines among boxes", "☐ A\n❌ B\n[必] C", "A|❌ B|[必] C"],
  ["a list that is partly ticked", "- ✅ A\n- B\n## Next\n- C", "A|B|C"],
  ["a short wrapped sentence", "- [ ] Check the backup\n  is whole", "Check the backup is whole"],
  ["a sentence wrapped at a path", "- Copy it to\n  /srv and wait", "Copy it to /srv and wait"],
  [
    "a wrapped remark in brackets",
    "- Tag it (branch:\n  main or next)",
    "Tag it (branch: main or next)",
  ],
  [
    "a word and a colon after a wrap",
    "- Mails are sent or\n  dropped: all",
    "Mails are sent or dropped: all",
  ],
  ["an empty box", "- [ ]\n- [ ] One <!-- aside -->", "One"],
  [
    "a wrapped bare box",
    "[ ] Delete it, but only\n    after sign-off",
    "Delete it, but only after sign-off",
  ],
])("finds the items in %s", (name, text, titles) => {
  expect(titlesOf(text).join("|")).toBe(titles);
});

test.each([
  "Copy src/**/a and lib/**/b to \\\\files01\\drop\\_new",
  "check a*b*c in __init__.py on <host>",
  "Try 2**8 and 2**16 &amp; ~~not this~~",
  "Open https://example.com/a_b?q=1",
])("text arrives as typed, and only once: %s", (text) => {
  expect(pairsOf("description", text)).toEqual([[text, null]]);
  expect(pairsOf("description", `- [ ] ${text}`)).toEqual([[text, null]]);
});

test.each([
  [
    "its bullets",
    "- [ ] Raise\n  - Pause\n  - Stop if errors pass 2%",
    "- Pause\n- Stop if errors pass 2%",
  ],
  ["its steps", "- Raise\n  1. Pause\n     - Twice", "1. Pause\n   - Twice"],
  [
    "the code after it",
    "- [ ] Pause with:\n\n```sh\nmailctl pause --all\n```",
    "mailctl pause --all",
  ],
  [
    "nested code",
    "- [ ] Run\n  ```\n  # all\n  - [ ] a\n    **b**\n  ```",
    "# all\n- [ ] a\n  **b**",
  ],
  [
    "an indented command",
    "- [ ] Run:\n\n      # log\n      echo `a` [b](c.d)\n      > out",
    "# log\necho `a` [b](c.d)\n> out",
  ],
  [
    "bare commands",
    "2. Clear the cache\n   cd /srv/app/cache\n   rm -rf ./*",
    "cd /srv/app/cache\nrm -rf ./*",
  ],
  [
    "commands of plain words",
    "1. Build\n   bundle install\n   rake assets",
    "bundle install\nrake assets",
  ],
  ["commands with no indent", "1. Build\ncd /srv\nmake", "cd /srv\nmake"],
  ["a query", "1. Count\n   SELECT count(*)\n   FROM orders;", "SELECT count(*)\nFROM orders;"],
  [
    "a command under a long line",
    `1. Stop${" all".repeat(20)}\n   systemctl stop app`,
    "systemctl stop app",
  ],
  ["a command under Japanese", "1. キャッシュ削除\n   rm -rf ./cache", "rm -rf ./cache"],
  ["an expected result", "Drain\n✅ Expected: queue is empty", "✅ Expected: queue is empty"],
  ["a ticked result", "1. Drain\n✅ The queue is empty", "✅ The queue is empty"],
  ["a ticked result under a box", "- [ ] 停止\n  - ✅ キューが空", "- ✅ キューが空"],
  ["a remark", "□ 告知する\n※前日まで\n\u3000担当：運用", "※前日まで\n  担当：運用"],
  ["each address once", "- [ ] [A](./a), [B](./a) and [./c](./c)", "./a"],
  [
    "a link that is defined elsewhere",
    "- [ ] Read [it]\n\n[it]: https://a.example",
    "https://a.example",
  ],
])("an item is described by %s", (name, text, description) => {
  expect(itemsOf(text)).toMatchObject([{ description }]);
});

test("plain lines stay items when the only bullets are under them", () => {
  expect(
    pairsOf("description", "Tag build\nBack up DB\n - incl. replicas\nNotify support\nSmoke test"),
  ).toEqual([
    ["Tag build", null],
    ["Back up DB", "- incl. replicas"],
    ["Notify support", null],
    ["Smoke test", null],
  ]);
});

test("nested boxes are indented, up to the limit", () => {
  const text = [0, 1, 2, 3, 4, 1].map((depth) => `${"\u3000".repeat(depth)}- [ ] A`).join("\n");
  expect(itemsOf(text).map(({ indent }) => indent)).toEqual([0, 1, 2, 3, 3, 1]);
});

test("the children of a dropped row move out by one step", () => {
  const text = "- [ ] A\n- [ ] B\n  - [ ] C\n    - [ ] D";
  expect(itemsOf(text, { 1: { dropped: true } }).map(({ indent }) => indent)).toEqual([0, 0, 1]);
});

test("a long title is shortened, with its whole text in the description", () => {
  const long = "😀あ".repeat(210);
  const [{ title, description }] = itemsOf(`- [ ] ${long}`);
  expect([...title]).toHaveLength(200);
  expect(description).toBe(long);
});

describe("beside boxes, under a heading that has none", () => {
  const beside = (text) => titlesOf(`## Before\n- [ ] Back up\n${text}`).slice(1);

  test.each([
    ["numbered steps", "## Deploy steps\n1. Stop the workers\n2. Migrate"],
    ["numbered steps under a label", "Deploy steps:\n1. Stop the workers\n2. Migrate"],
    ["a table's tasks", "## Run\n|Task|Who|\n|-|-|\n|Stop the workers|Ops|\n|Migrate|Dev|"],
  ])("%s are items", (name, text) => expect(beside(text)).toEqual(["Stop the workers", "Migrate"]));

  test.each([
    ["bullets", "## Remarks\n- It is slow"],
    ["numbered contents", "## Contents\n1. Before"],
    ["look-up tables", "## Settings\n|Name|Description|\n|-|-|\n|PORT|Where it listens|"],
  ])("%s stay left out", (name, text) => expect(beside(text)).toEqual([]));
});

describe("a numbered heading", () => {
  const step = (heading, command) => `## ${heading}\n\n~~~\n${command}\n~~~\n`;

  test("over a command is the item, and the rest describes it", () => {
    const text = `${step("1. Build the bundle", "make bundle")}- Output is in dist/
## Step 2: Upload\n\n    make upload\n\n## 3. Wait\nIt takes a minute.\n${step("Sample", "x")}`;
    expect(pairsOf("description", text)).toEqual([
      ["1. Build the bundle", "make bundle\n- Output is in dist/"],
      ["Step 2: Upload", "make upload"],
      ["3. Wait", "It takes a minute."],
    ]);
  });

  test.each([
    ["numbered steps", `${step("1. Build", "cd app")}1. Tag`],
    ["boxes further down", `${step("1. Build", "cd app")}### Checks\n- [ ] Tag`],
    ["a bullet that holds the command", "## 1. Build\n- Tag\n  ~~~\n  git tag\n  ~~~"],
  ])("over %s is no item", (name, text) => expect(titlesOf(text)).toEqual(["Tag"]));

  test("that names a rollback makes only its own item optional", () => {
    const text = step("1. Build", "a") + step("2. Rollback", "b") + step("3. Tell", "c");
    expect(itemsOf(text).map(({ level }) => level)).toEqual(["required", "optional", "required"]);
  });
});

describe("Left out", () => {
  const takingGroup = (text) =>
    withMark({}, resultOfPaste(pasteOf(text)).leftOut[0].starts, { taken: true });

  test("holds unboxed bullets under their heading, until they are taken in", () => {
    const text = "- [ ] Get approval\n## Steps\n- Stop the importer\n- Start the importer";
    expect(resultOfPaste(pasteOf(text))).toMatchObject({
      items: [{ title: "Get approval" }],
      leftOut: [{ heading: "Steps" }],
      leftOutCount: 2,
    });
    expect(titlesOf(text, { 3: { taken: true } })).toEqual(["Get approval", "Start the importer"]);
    expect(resultOfPaste(pasteOf(text, takingGroup(text)))).toMatchObject({
      items: [{ section: null }, { title: "Stop the importer" }, { section: "Steps" }],
      leftOutCount: 0,
    });
  });

  test("a heading over commands is taken in as one item", () => {
    const text = "- [ ] Tag\n## Rollback\nAs root:\n```\nundo\nrestart\n```";
    expect(itemsOf(text, takingGroup(text))).toMatchObject([
      { title: "Tag" },
      { title: "Rollback", description: "As root:\nundo\nrestart", level: "optional" },
    ]);
  });

  test.each([
    ["a list of contents", "## Contents\n- Steps", "Steps"],
    ["a Japanese history", "## 5. 改訂履歴\n・初版", "初版"],
    ["a table of hosts", "|Host|Zone|\n|-|-|\n|web-one|eu|", "web-one"],
  ])("holds %s beside real steps, but not alone", (name, background, title) => {
    const text = `${background}\n## Steps\n1. Tag`;
    expect(titlesOf(text)).toEqual(["Tag"]);
    expect(titlesOf(text, takingGroup(text))).toEqual([title, "Tag"]);
    expect(titlesOf(background)).toEqual([title]);
  });

  test("holds no box for its heading's sake, and no table of tasks beside steps", () => {
    expect(titlesOf("## Scope\n- [ ] Agree it\n## Steps\n- [ ] Tag")).toEqual(["Agree it", "Tag"]);
    expect(titlesOf("1. Tag\n\n|Job|Owner|\n|-|-|\n|Push it|Ops|")).toEqual(["Tag", "Push it"]);
  });

  test("holds a heading with nothing under it, and comments", () => {
    const { leftOut } = resultOfPaste(pasteOf("## Empty\n## Full\n- [ ] A\n<!-- later -->"));
    expect(leftOut).toMatchObject([
      { lines: [{ text: "## Empty" }] },
      { lines: [{ text: "<!-- later -->" }] },
    ]);
  });
});

test.each([
  ["nothingToPaste", " \n\u3000"],
  ["nothingToPaste", "<!-- - [ ] a -->\n```\n- [ ] b\n```"],
  ["tooManyItems", "- [ ] a\n".repeat(501)],
  ["pasteTooLong", "a".repeat(200_001)],
  ["entryTooLong", `- ${"a".repeat(10_001)}`],
])("refuses with %s", (code, text) => {
  expect(() => itemsOf(text)).toThrow(code);
});

test.each([
  ["a table's header", (long) => `|Task|${long}|\n|-|-|\n`, "|Tag|x|\n"],
  [
    "a header of many columns",
    (long) => `|Task|${long.replace(/.{20}/g, "$&|")}\n|-|\n`,
    "|Tag|x|\n",
  ],
  ["a link's address", (long) => `[a]: ./${long}\n\n`, "- [a] b\n"],
])("refuses thousands of rows that each repeat %s", (name, head, row) => {
  const text = head("h".repeat(95_000)) + row.repeat(12_000);
  expect(() => itemsOf(text)).toThrow(/tooManyItems|entryTooLong/);
});

test("builds no preview whose rows repeat more text than a paste may add", () => {
  const text = `|Task|${"h".repeat(100_000)}|\n|-|-|\n${"|Tag|x|\n".repeat(400)}`;
  expect(resultOfPaste(pasteOf(text))).toMatchObject({
    sections: [],
    refusal: { code: "entryTooLong" },
  });
});

test("accepts 500 items in 200,000 characters", () => {
  expect(itemsOf(`- ${"😀".repeat(397)}\n`.repeat(500))).toHaveLength(500);
});
