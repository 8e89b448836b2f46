import { readFileSync } from "node:fs";
import { parsePastedItems } from "../../util/paste/items";

const titlesOf = (text) => parsePastedItems(text).map(({ title }) => title);
const checklist = readFileSync("tests/fixtures/checklist.md", "utf8");

test("a real checklist gives its task boxes, flattened, joined and with repeats", () => {
  expect(parsePastedItems(checklist)).toEqual([
    { title: "Tag <version>", description: null },
    { title: "Push it with git push --tags", description: null },
    {
      title: "Read the runbook and sign the hand-over note",
      description: "https://example.com/run_book",
    },
    { title: "データベースのバックアップを取得する", description: null },
    { title: "Tag <version>", description: null },
  ]);
});

test.each([
  ["CRLF and a byte-order mark", (text) => `\uFEFF${text.replace(/\n/g, "\r\n")}`],
  ["an indent on every line", (text) => text.replace(/^/gm, "      ")],
  ["no-break spaces", (text) => text.replace(/ /g, "\u00A0")],
  ["blank lines around it", (text) => `\n \n${text}\n\n`],
])("it reads the same with %s", (name, resave) => {
  expect(parsePastedItems(resave(checklist))).toEqual(parsePastedItems(checklist));
});

test.each([
  [
    "row 11",
    "- [x] Tag <version>\n  * [ ] Push it\n<!--\n- [ ] Hidden\n-->",
    ["Tag <version>", "Push it"],
  ],
  [
    "list entries, where there is no box",
    "Intro\n\n- One\n  - Two\n3. Three",
    ["One", "Two", "Three"],
  ],
  ["plain lines", "# Title\nOne\n\nTwo\n---\nThree", ["One", "Two", "Three"]],
  ["indented plain lines", "One\n\tTwo\n    Three", ["One", "Two", "Three"]],
  [
    "Japanese bullets",
    "・告知する\n\u3000・確認する\n□ 連絡する",
    ["告知する", "確認する", "連絡する"],
  ],
  [
    "boxes as people type them",
    "-[ ] One\n[] Two\n- [\u3000]三\n- [X] Four",
    ["One", "Two", "三", "Four"],
  ],
  ["a full-width indent", "- [ ] One\n\u3000- [ ] Two", ["One", "Two"]],
  ["a full-width space after the dash", "-\u3000一\n-\u3000二", ["一", "二"]],
  ["a task indented too far", "- [ ] One\n          - [ ] Two", ["One", "Two"]],
  [
    "tasks inside a details element",
    "<details>\n- [ ] One\n<!-- - [ ] No -->\n</details>",
    ["One"],
  ],
  ["a quoted list", "> - [ ] One\n> - [ ] Two", ["One", "Two"]],
  ["a rule that is not front matter", "---\n- [ ] One", ["One"]],
  ["tasks between two rules", "---\n- [ ] One\n---\n- [ ] Two", ["One", "Two"]],
  [
    "marks that carry meaning",
    "- check a*b*c in __init__.py\n- <host>",
    ["check a*b*c in __init__.py", "<host>"],
  ],
  ["a label in brackets", "[DB]: backup\nRun deploy.sh", ["[DB]: backup", "Run deploy.sh"]],
  ["an empty box", "- [ ]\n- [ ] One <!-- aside -->", ["One"]],
  [
    "a table",
    "| Step | Who |\n|---|---|\n| Tag | Dev |\n| Push | Ops |",
    ["Tag · Dev", "Push · Ops"],
  ],
])("%s", (name, text, expected) => {
  expect(titlesOf(text)).toEqual(expected);
});

test("a long title is shortened, with its whole text in the description", () => {
  const long = "😀あ".repeat(210);
  const [{ title, description }] = parsePastedItems(`- [ ] ${long}`);
  expect([...title]).toHaveLength(200);
  expect(description).toBe(long);
});

test("addresses and further paragraphs go to the description", () => {
  expect(parsePastedItems("- [ ] Open https://example.com/a_b?q=1\n\n  Ask Ops first.")).toEqual([
    {
      title: "Open https://example.com/a_b?q=1",
      description: "Ask Ops first.\nhttps://example.com/a_b?q=1",
    },
  ]);
});

test.each([
  ["nothingToPaste", " \n\u3000"],
  ["nothingToPaste", "<!-- - [ ] a -->\n```\n- [ ] b\n```"],
  ["tooManyItems", "- [ ] a\n".repeat(501)],
  ["pasteTooLong", "a".repeat(200_001)],
  ["entryTooLong", `- ${"a".repeat(10_001)}`],
])("refuses with %s", (code, text) => {
  expect(() => parsePastedItems(text)).toThrow(code);
});

test("accepts 500 items in 200,000 characters", () => {
  expect(parsePastedItems(`- ${"😀".repeat(397)}\n`.repeat(500))).toHaveLength(500);
});
