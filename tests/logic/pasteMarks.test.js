import { emptyPaste, itemsOfPaste } from "../../util/paste";
import { marksAfterEdit } from "../../util/paste/marks";

// The first line is made a blocker, and the text then goes through each of the `edits`.
const blockersAfter = (first, ...edits) => {
  const values = edits.reduce(
    (old, text) => ({ ...old, text, marks: marksAfterEdit(old.marks, old.text, text) }),
    { ...emptyPaste(), text: first, marks: { 0: { blocking: true } } },
  );
  return itemsOfPaste(values).flatMap(({ title, blocking }, place) =>
    blocking ? `${place} ${title}` : [],
  );
};

test.each([
  ["a typo is mended", ["DB backu", "DB backup"], "0 DB backup"],
  ["Japanese is converted", ["ほんばん\n告知", "本番\n告知"], "0 本番"],
  ["a line is put above it", ["Tag\nPush", "Build\nTag\nPush"], "1 Tag"],
  ["a line is typed above it", ["Tag", "BTag", "B\nTag"], "1 Tag"],
  ["a line is typed under it", ["Tag", "Tag\n", "Tag\nT", "Tag\nTag"], "0 Tag"],
  ["the lines are reordered", ["Tag\nPush\nShip", "Ship\nTag\nPush"], "1 Tag"],
  ["it is cut, and pasted elsewhere", ["Tag\nPush", "Push", "Push\nTag"], "1 Tag"],
  ["every line gets a box", ["Tag\nPush", "- [ ] Tag\n- [ ] Push"], "0 Tag"],
  ["it is mended and moved at once", ["DB backu\nPush", "Tag\nDB backup\nPush"], "1 DB backup"],
])("a row keeps its mark when %s", (name, texts, blocker) => {
  expect(blockersAfter(...texts)).toEqual([blocker]);
});

test.each([
  ["its line is deleted", ["Step 1\nStep 2", "Step 2"]],
  ["another text replaces it", ["- [ ] Tag\n- [ ] Push", "- [ ] Call\n- [ ] Wait"]],
  ["the field is cleared first", ["Tag", "", "Call"]],
])("a mark passes to no other row when %s", (name, texts) => {
  expect(blockersAfter(...texts)).toEqual([]);
});

test("a draft of the first release opens with its choices", () => {
  const text = "- A\n- B\n## 1. Stop\n~~~\nx\n~~~\n## 2. Start\n~~~\ny\n~~~\n- It is up\n## Z\n- C";
  const marks = {
    top: { skipped: false, phase: "post" },
    0: { dropped: true },
    1: { blocking: true, open: true },
    2: { taken: true, level: "optional" },
    10: { blocking: true },
    11: { skipped: true },
    "gone D": { blocking: true },
  };
  expect(itemsOfPaste({ text, phase: "pre", marks })).toMatchObject([
    { title: "B", phase: "post", blocking: true },
    { title: "1. Stop", phase: "pre", level: "optional" },
    { title: "2. Start", phase: "pre", level: "required" },
    { title: "It is up", phase: "pre", blocking: true },
  ]);
});

test("an older draft's choice for a heading that is now an item reaches no later step", () => {
  const text = "## 1. Stop\n$ stop\n- It is down\n## 2. Start\n$ start";
  const items = itemsOfPaste({ text, phase: "pre", marks: { 0: { phase: "post" } } });
  expect(items.map(({ phase }) => phase)).toEqual(["post", "pre"]);
});
