import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { emptyPaste, itemsOfPaste } from "../../util/paste";

const lastItemOf = (text, phase) => itemsOfPaste({ ...emptyPaste(phase), text }).at(-1);

// The closed list as users read it: each heading in backticks, with the guess in its row.
const CLOSED_LIST = readFileSync("docs/paste.md", "utf8")
  .split("\n")
  .filter((row) => row.startsWith("| Post"))
  .flatMap((row) =>
    row.match(/(?<= `)[^`]+/g).map((heading) => [heading, row.split("|")[1].trim()]),
  );

test.each(CLOSED_LIST)("the listed heading “%s” gives: %s", (heading, guess) => {
  const text = `## Before\n- [ ] A\n## ${heading}\n- [ ] B\n## After\n- [ ] C`;
  expect(itemsOfPaste({ ...emptyPaste(), text })[1]).toMatchObject({
    phase: "post",
    level: guess.includes("optional") ? "optional" : "required",
  });
});

const LOADED_WORDS = [
  ...CLOSED_LIST.map(([heading]) => heading),
  ..."afterwards follow-up hypercare revert abort if fails failure broke emergency".split(" "),
  ..."optional recommended 後 翌日 障害 失敗 緊急 場合 任意 推奨".split(" "),
];
const OTHER_WORDS = "plan broker drill not owners budget 2024 訓練 担当者 の承認 非 계획".split(
  " ",
);
const BEFORE_HEADINGS = ["Before the deploy", "Pre-release", "Checks before we ship", "事前準備"];

const loaded = fc.array(fc.constantFrom(...LOADED_WORDS), { minLength: 1, maxLength: 3 });
const unlistedHeading = fc
  .tuple(loaded, fc.constantFrom(...OTHER_WORDS), fc.nat(3), fc.constantFrom(" ", "", " - ", "/"))
  .map(([words, other, at, glue]) => [...words.slice(0, at), other, ...words.slice(at)].join(glue));
const style = fc.constantFrom("# @", "## @", "## 2. @", "**@**", "【@】", "■@", "@:", "@\n---");
const phase = fc.constantFrom("pre", "post");

test("a heading that is not on the closed list leaves its items required, in the default phase", () => {
  const property = fc.property(unlistedHeading, style, phase, (heading, shape, byDefault) => {
    const text = `## Build\n- [ ] A\n\n${shape.replace("@", heading)}\n- [ ] B`;
    expect(lastItemOf(text, byDefault)).toMatchObject({
      title: "B",
      phase: byDefault,
      level: "required",
    });
  });
  fc.assert(property, { seed: 20, numRuns: 1500 });
});

test("nothing under a heading that says before is guessed post", () => {
  const before = fc.constantFrom(...BEFORE_HEADINGS);
  const property = fc.property(
    loaded,
    before,
    fc.nat(3),
    phase,
    (others, heading, at, byDefault) => {
      const path = [...others.slice(0, at), heading, ...others.slice(at)];
      const headings = path.map((name, depth) => `${"#".repeat(depth + 1)} ${name}`);
      expect(lastItemOf(`${headings.join("\n")}\n- [ ] A`, byDefault).phase).toBe("pre");
    },
  );
  fc.assert(property, { seed: 20, numRuns: 1000 });
});
