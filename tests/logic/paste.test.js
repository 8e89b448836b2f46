import { readFileSync } from "node:fs";
import { emptyPaste, itemsOfPaste, resultOfPaste } from "../../util/paste";
import { stepsOf } from "../../util/paste/leftOut";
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

describe("Left out", () => {
  const takingGroup = (text) =>
    withMark({}, resultOfPaste(pasteOf(text)).leftOut[0].starts, { taken: true });

  test("holds unboxed steps under their heading, until they are taken in", () => {
    const text = "- [ ] Get approval\n## Steps\n1. Stop the importer\n2. Start the importer";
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

  test("numbered headings over commands are taken in together, without the examples", () => {
    const text =
      ["1. Drain", "2. Install", "Sample mail"]
        .map((name) => `## ${name}\n~~~\nx\n~~~\n`)
        .join("") + "- [ ] Tell";
    const marks = withMark({}, stepsOf(resultOfPaste(pasteOf(text)).leftOut), { taken: true });
    expect(titlesOf(text, marks)).toEqual(["1. Drain", "2. Install", "Tell"]);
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

test("accepts 500 items in 200,000 characters", () => {
  expect(itemsOf(`- ${"😀".repeat(397)}\n`.repeat(500))).toHaveLength(500);
});
