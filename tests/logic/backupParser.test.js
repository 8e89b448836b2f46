import * as fc from "fast-check";
import { createBackupParser } from "../../util/backup/parser";

const SEEDED = { seed: 7, numRuns: 500 };

const rowsOf = (text, pieceLength) => {
  const rows = [];
  const parser = createBackupParser({
    onKey() {},
    onHeader() {},
    onRow: (table, row) => rows.push(row),
  });
  for (const piece of text.match(new RegExp(`[^]{1,${pieceLength}}`, "gu"))) parser.write(piece);
  return parser.end() ? rows : "cutShort";
};

const orRefused = (read) => {
  try {
    const rows = read();
    return rows === "cutShort" ? "refused" : JSON.stringify(rows);
  } catch {
    return "refused";
  }
};

// Text made of the marks that give JSON its shape.
const mark = fc.constantFrom(...'{}[]",:\\ \n1あ😀', '"},{"');
const words = fc.string({ unit: mark });
const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    words,
    fc.constantFrom(null, true, -1.5),
    fc.array(tie("value"), { maxLength: 3 }),
    fc.dictionary(words, tie("value"), { maxKeys: 3 }),
  ),
}));
const rows = fc.array(fc.oneof(fc.dictionary(words, value, { maxKeys: 3 }), value));
const laidOut = fc
  .tuple(rows, fc.constantFrom("", " ", "\r\t"))
  .map(([all, indent]) => JSON.stringify(all, null, indent));
const pieceLength = fc.integer({ min: 1, max: 400 });

test("rows are read as JSON.parse reads them, wherever the pieces end", () => {
  const property = fc.property(laidOut, pieceLength, (list, length) => {
    const text = `{"other":${list},"events":${list},"more":{"events":${list}}}`;
    expect(rowsOf(text, length)).toEqual(JSON.parse(list));
  });
  fc.assert(property, SEEDED);
});

test("a damaged list is refused exactly when JSON.parse refuses it", () => {
  const damage = fc.tuple(fc.nat(), fc.oneof(mark, fc.constant("")), fc.nat(2));
  const property = fc.property(laidOut, damage, pieceLength, (list, [spot, put, cut], length) => {
    const marks = [...list];
    marks.splice(1 + (spot % marks.length), cut, put);
    const text = `{"events":${marks.join("")}}`;
    expect(orRefused(() => rowsOf(text, length))).toBe(orRefused(() => JSON.parse(text).events));
  });
  fc.assert(property, SEEDED);
});

test("a row too long to wait for is streamed, and the rows after it follow", () => {
  const events = [{}, { note: "},{".repeat(50).padEnd(1_500_000) }, { id: 1 }, { id: 2 }];
  expect(rowsOf(JSON.stringify({ events }), 200_000)).toEqual(events);
});

test("nesting without end is refused inside a row too", () => {
  const deep = `{"a":${"[".repeat(40)}${"]".repeat(40)}}`;
  expect(() => rowsOf(`{"events":[{},${deep},{}]}`, 1000)).toThrow("notBackup");
});
