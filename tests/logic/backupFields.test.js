import * as v from "valibot";
import { faultOf, number, orNull, toUtc, typedNumber, wholeNumber } from "../../rules/fields";
import { rollingOver } from "../support/rollingDate";

const StrictDate = Date;

describe.each([
  ["refuses", StrictDate],
  ["rolls over", rollingOver(StrictDate)],
])("where Date %s what is out of range", (name, EngineDate) => {
  const read = (text) => {
    globalThis.Date = EngineDate;
    try {
      return toUtc(text);
    } finally {
      globalThis.Date = StrictDate;
    }
  };

  test.each([
    "2027-13-15T10:00:00.000Z",
    "2027-00-15T10:00:00Z",
    "2027-01-00T10:00:00Z",
    "2027-01-32T10:00:00Z",
    "2027-02-29T10:00:00.000Z",
    "2027-04-31T10:00:00+09:00",
    "2027-01-15T24:30:00.000Z",
    "2027-01-15T25:00:00Z",
    "2027-01-15T10:61:00Z",
    "2027-01-15T10:00:60.000Z",
    "2027-01-15T10:00:00+99:00",
    "2027-01-15T10:00:00-09:60",
    "9999-12-31T23:00:00-09:00",
  ])("%s is no time", (text) => expect(read(text)).toBeNull());

  test.each([
    ["2028-02-29T23:59:59.999Z", "2028-02-29T23:59:59.999Z"],
    ["2027-01-15 10:00:00.000Z", "2027-01-15T10:00:00.000Z"],
    ["2027-12-31T23:59-23:59", "2028-01-01T23:58:00.000Z"],
    ["2027-01-01T00:00:00.5+09", "2026-12-31T15:00:00.500Z"],
  ])("%s is stored as %s", (text, stored) => expect(read(text)).toBe(stored));
});

test.each(["half an hour", "30m", "1,200", "1e999", "2.5"])(
  "%j in a whole-number field is answered with the field's range",
  (typed) => {
    for (const field of [wholeNumber(0, 600), orNull(wholeNumber(0, 600))]) {
      const { issues } = v.safeParse(typedNumber(field), typed);
      expect(issues.map(faultOf)).toEqual([{ code: "outOfRange", min: 0, max: 600 }]);
    }
  },
);

test("a field that takes decimals still names the cause", () => {
  expect(v.safeParse(typedNumber(orNull(number)), "30m").issues[0].message).toBe("notNumber");
});
