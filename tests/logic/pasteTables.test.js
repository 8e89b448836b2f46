import { emptyPaste, itemsOfPaste, resultOfPaste } from "../../util/paste";
import { listRowsOf } from "../../util/paste/listRows";

const itemsOf = (text, marks = {}) => itemsOfPaste({ ...emptyPaste(), text, marks });
const CELLS =
  'No\t作業\t担当\n1\t"受付を止める\n（案内ページも出す）"\t運用\n2\t設定を入れ替える\t開発';

test.each([
  ["tabs", "\t"],
  ["commas", ","],
  ["semicolons", ";"],
])("cells with %s give a title, and the rest as its description", (name, delimiter) => {
  expect(itemsOf(CELLS.replace(/\t/g, delimiter))).toMatchObject([
    { title: "受付を止める（案内ページも出す）", description: "No: 1\n担当: 運用" },
    { title: "設定を入れ替える", description: "No: 2\n担当: 開発" },
  ]);
});

test("the user can choose another title column", () => {
  expect(itemsOf(CELLS, { 0: { column: 2 } })[1]).toMatchObject({
    title: "開発",
    description: "No: 2\n作業: 設定を入れ替える",
  });
});

test("the title column is asked once, and only where there is a choice", () => {
  const choicesIn = (text) =>
    listRowsOf(resultOfPaste({ ...emptyPaste(), text }), {}).filter(
      ({ type }) => type === "columns",
    );
  expect(choicesIn(CELLS)).toHaveLength(1);
  expect(choicesIn("|Task|Done|\n|-|-|\n|Tag|⬜|")).toHaveLength(0);
});

test("a table with boxes gives items beside a boxed list", () => {
  const table =
    "| # | Check | Team | State |\n|-|-|-|-|\n| 1 | DNS | Networking | ✅ |\n| 2 | TLS | Security | ⬜ |";
  expect(itemsOf(`- [ ] Tag\n${table}\n- [ ] Ship`)).toMatchObject([
    { title: "Tag", description: null },
    { title: "DNS", description: "#: 1\nTeam: Networking" },
    { title: "TLS" },
    { title: "Ship" },
  ]);
});

test.each([
  [
    "cells with no header",
    "1\tTag the build\tDev\n2\tPush the tag\tOps",
    "Tag the build|Push the tag",
  ],
  ["a header of unknown words", "Nr\tAufgabe\n1\tTag\n2\tPush", "Tag|Push"],
  ["a title above the header", "Plan,,\nDate,Friday,\n,,\nID,Task,Owner\n1,Tag,Dev", "Tag"],
  ["a repeated header", "Task\tOwner\nTag\tDev\nTask\tOwner\nPush\tOps", "Tag|Push"],
  ["a cell that starts with a quote", 'Task\tOwner\n"Go" call\tDev\nPush\tOps', '"Go" call|Push'],
  ["a Step column of numbers", "|Step|Work|\n|-|-|\n|1|Tag|\n|2|Push|", "Tag|Push"],
  [
    "a Step column with letters",
    "Step,Description,Done\n1,Tag,\n1a,Sign,\n2,Push,\n2a,Tell,",
    "Tag|Sign|Push|Tell",
  ],
  ["a Task column of keys", "Task\tWork\nREL-101\tTag\nREL-102\tPush", "Tag|Push"],
  [
    "a row with stray quotes",
    'No,Task,Done\n1,"Build, sign",\n2,"Tag "v1" now",\n3,"Push, tell",',
    'Build, sign|"Tag "v1" now"|Push, tell',
  ],
  ["a row whose quote is never closed", 'No,Task\n1,"Tag\n2,"Push, tell"', '"Tag|Push, tell'],
  ["boxes in the title cells", "|Task|Who|\n|-|-|\n|[ ] Tag|Dev|\n|[x] Push|Ops|", "Tag|Push"],
  [
    "sentences with commas",
    "Tag, then push\nBuild, then ship\nWait, then go",
    "Tag, then push|Build, then ship|Wait, then go",
  ],
  [
    "figures with commas",
    "Send 1,000 mails\nSend 2,000 mails\nSend 5,000 mails",
    "Send 1,000 mails|Send 2,000 mails|Send 5,000 mails",
  ],
])("finds the titles in %s", (name, text, titles) => {
  expect(
    itemsOf(text)
      .map(({ title }) => title)
      .join("|"),
  ).toBe(titles);
});

test("a Phase column gives sections, across merged cells too", () => {
  expect(
    itemsOf("Phase\tTask\nBefore\tTag\n\tBuild\n\tSign\n\tUpload\nAfter\tSmoke"),
  ).toMatchObject([
    ...["Tag", "Build", "Sign", "Upload"].map((title) => ({ title, section: "Before" })),
    { title: "Smoke", section: "After", phase: "post" },
  ]);
});

test("a lone cell outside the title column heads a section", () => {
  expect(itemsOf("No\tTask\n1\tTag\nAfter\t\n2\tSmoke")).toMatchObject([
    { title: "Tag", section: null },
    { title: "Smoke", section: "After" },
  ]);
});

test("a bar between backticks stays in its cell", () => {
  expect(itemsOf("|Task|How|Owner|\n|-|-|-|\n|Look|`get pods | grep api`|Ops|")).toMatchObject([
    { title: "Look", description: "How: get pods | grep api\nOwner: Ops" },
  ]);
});

test("cells past the header's last column are kept", () => {
  expect(itemsOf("|Task|How|\n|-|-|\n|Count|ps \\| wc<br>twice|ask Ops|")).toMatchObject([
    { title: "Count", description: "How: ps | wc\ntwice\nask Ops" },
  ]);
});
