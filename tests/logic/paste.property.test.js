import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { itemInput, readInput } from "../../rules/inputs";
import { emptyPaste, resultOfPaste } from "../../util/paste";
import { listRowsOf } from "../../util/paste/listRows";
import { withMark } from "../../util/paste/marks";

// Each @ becomes a word of its own.
const SHAPES = [
  ...["- [ ] @ @", "* [x] @\n  @", "☐ @", "[ ] @,\n@", "1. [-] **@** `@`", "- ✅ @ <!-- @ -->"],
  ...["- @", "2. @:", "・@を\n@する", "■@", "① @", "※@", "@ @.", "@:", "> @", "<@>", "@, @"],
  ...["# @", "## After @", "### [@](./@)", "@\n===", "@\n---", "**@**", "【@】", "---", "Rollback"],
  ...["```\n@\n# @\n```", "~~~sh\n- [ ] @\n~~~", "``` @ @", "<!--\n- [ ] @\n-->", "<!-- @"],
  ...['- [ ] [@](https://a.example/@ "@") ![@](@.png)', "[@]: ./@", "---\nname: @\n---"],
  ...["|@|Task|\n|-|-|\n|@|@|\n|@||\n|⬜|@|@|", "|Phase|@|\n|-|-|\n|@|@|\n||@ @ @|"],
  ...['No\tTask\t@\n1\t"@\n@"\t@\n2\t\t@', "@\t@\n@\t@\t@", 'Task,Owner\n"@, @",@\n@,@'],
  ...["✅ @", "- ❌ @", "[必] @", "$ @", "  cd /@\n  # @\n  > @", "**@:**", "|@|\n|-|\n|`@|@`|"],
  ...["## References", "## 1. @\n```\n@\n```", "|@|@|\n|-|-|\n|@|@|"],
  ...[`- [ ] ${"@ ".repeat(50)}`, `## ${"@ ".repeat(50)}`, `# ${"@ ".repeat(25)}`],
];
const block = fc
  .tuple(
    fc.constantFrom(...SHAPES),
    fc.constantFrom("", "", "", " ", "  ", "      ", "\t", "\u3000"),
    fc.constantFrom("\n", "\n", "\n\n", "\r\n"),
  )
  .map(([shape, indent, end]) => shape.replace(/^/gm, indent) + end);
const mixedText = fc.array(block, { minLength: 1, maxLength: 14 }).map((blocks) => {
  let count = 0;
  return blocks.join("").replace(/@/g, () => `${(count += 1) % 3 ? "W" : "w"}${count}q`);
});

const resultOf = (text, marks = {}) => resultOfPaste({ ...emptyPaste(), text, marks });

const expectSound = (result, marks = {}) => {
  for (const item of result.items) expect(readInput(itemInput, item)).toMatchObject(item);
  const keys = listRowsOf(result, marks).map(({ key }) => key);
  expect(new Set(keys).size).toBe(keys.length);
};

const lostWords = (text, { items, leftOut }) => {
  const shown = [
    ...items.flatMap(({ title, description, section }) => [title, description, section]),
    ...leftOut.flatMap(({ heading, lines }) => [heading, ...lines.map((line) => line.text)]),
  ].join("\n");
  return (text.match(/w\d+q/gi) ?? []).filter((word) => !shown.includes(word));
};

test("every word is in a title, a description, a section or Left out, whatever is taken in", () => {
  const property = fc.property(mixedText, fc.nat(), (text, pick) => {
    const first = resultOf(text);
    expect(lostWords(text, first)).toEqual([]);
    expectSound(first);

    const group = first.leftOut[pick % first.leftOut.length];
    for (const starts of group ? [group.starts, [group.lines[pick % group.lines.length].at]] : []) {
      const marks = withMark({}, starts, { taken: true });
      const next = resultOf(text, marks);
      const rows = next.sections.flatMap((section) => section.rows.map(({ line }) => line.at));
      expect(rows).toEqual(expect.arrayContaining(starts));
      expect(lostWords(text, next)).toEqual([]);
      expectSound(next, marks);
    }
  });
  fc.assert(property, { seed: 12, numRuns: 1000 });
});

test("making a row blocking changes nothing else", () => {
  const property = fc.property(mixedText, fc.nat(), (text, pick) => {
    const { sections, items } = resultOf(text);
    fc.pre(items.length > 0);
    const place = pick % items.length;
    const { line } = sections.flatMap(({ rows }) => rows)[place];
    expect(resultOf(text, { [line.at]: { blocking: true } }).items).toEqual(
      items.map((item, index) => ({ ...item, blocking: index === place })),
    );
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
});

const SPLINTERS = [
  "\0",
  '"',
  "\\",
  "[",
  "](",
  ",",
  "\n",
  "\t",
  "|",
  "*",
  "\uD83D",
  "<!--",
  "```",
  "- [ ] ",
  "<br>",
  "#",
];
const damage = fc.record({
  place: fc.nat(),
  cut: fc.nat(12),
  splinter: fc.constantFrom(...SPLINTERS),
  times: fc.constantFrom(0, 1, 1, 2, 200),
});

test("a damaged text gives items that can be saved, or a message", () => {
  const checklist = fc.constant(readFileSync("tests/fixtures/checklist.md", "utf8"));
  const property = fc.property(
    fc.oneof(checklist, mixedText),
    fc.array(damage),
    (clean, damages) => {
      const text = damages.reduce((old, { place, cut, splinter, times }) => {
        const at = place % (old.length + 1);
        return old.slice(0, at) + splinter.repeat(times) + old.slice(at + cut);
      }, clean);
      const result = resultOf(text);
      expect(result.items.length > 0).toBe(!result.refusal);
      expectSound(result);
    },
  );
  fc.assert(property, { seed: 12, numRuns: 1000 });
});
