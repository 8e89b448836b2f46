import { metricInput, readingInput, readInput, releaseInput } from "../../rules/inputs";
import { draftOfCopy } from "../../rules/templates";
import { timeOrderedId } from "../../util/ids";
import { nextFullHour } from "../../util/time";
import { RELEASE } from "../support/driver";
import { setTimeZone } from "../support/timeZone";

const outcomeOf = (schema, input, field) => {
  try {
    return readInput(schema, input)[field];
  } catch (error) {
    return error.errors[field].code;
  }
};

test.each([
  ["1,5", 1.5],
  ["２．５", 2.5],
  [" -3 ", -3],
  ["1,200.5", 1200.5],
  ["1,200,000", 1_200_000],
  ["0,125", 0.125],
  ["ー０。５", -0.5],
  ["−2", -2],
  [".5", 0.5],
  ["-0", 0],
  ["1e3", 1000],
  ["1,200", "ambiguousNumber"],
  ["", "required"],
  ["1e999", "hugeNumber"],
  ["2x", "notNumber"],
  ["0x10", "notNumber"],
  ["1.200,5", "notNumber"],
  ["10²", "notNumber"],
])("the reading %j gives %j", (value, expected) => {
  expect(outcomeOf(readingInput, { value, recordedAt: RELEASE.scheduledAt }, "value")).toBe(
    expected,
  );
});

test("a threshold may be 0 or negative, and needs a direction", () => {
  expect(
    outcomeOf(metricInput, { name: "m", threshold: "-1", direction: "above" }, "threshold"),
  ).toBe(-1);
  expect(outcomeOf(metricInput, { name: "m", threshold: "0" }, "direction")).toBe("needsDirection");
  expect(outcomeOf(metricInput, { name: "m", threshold: " " }, "threshold")).toBeNull();
});

test.each([
  ["title", 120],
  ["serviceName", 80],
  ["version", 200],
  ["owner", 2000],
  ["notes", 2000],
  ["rollbackCriteria", 10_000],
])("%s takes %i code points and no more", (field, limit) => {
  const outcome = (length) =>
    outcomeOf(releaseInput, { ...RELEASE, [field]: "😀".repeat(length) }, field);
  expect(outcome(limit)).toBe("😀".repeat(limit));
  expect(outcome(limit + 1)).toBe("tooLong");
});

test.each([
  ["title", " \u3000\n", "required"],
  ["owner", "\u3000", null],
  ["notes", "a\0b\r\nc \uD83D", "ab\nc \uFFFD"],
  ["expectedDurationMin", "３０", 30],
  ["expectedDurationMin", "1.5", "outOfRange"],
  ["expectedDurationMin", "soon", "outOfRange"],
  ["scheduledAt", null, "required"],
])("%s typed as %j gives %j", (field, typed, expected) => {
  expect(outcomeOf(releaseInput, { ...RELEASE, [field]: typed }, field)).toBe(expected);
});

test("the name of a template's copy still fits", () => {
  const source = { template: { name: "😀".repeat(200), phase: "pre" }, items: [] };
  expect(draftOfCopy(source, (name) => `${name} copy`, {}).name).toBe(`${"😀".repeat(194)}… copy`);
});

test.each([
  ["Asia/Kolkata", "2027-01-15T04:40:00Z", "2027-01-15T05:30:00.000Z"],
  ["America/New_York", "2027-11-07T06:20:00Z", "2027-11-07T07:00:00.000Z"],
])("the next full hour in %s is a local one, and ahead", (zone, now, expected) => {
  setTimeZone(zone);
  expect(nextFullHour(now)).toBe(expected);
});

test("an id is a version 7 UUID that starts with its time", () => {
  expect(timeOrderedId(0x017f22e279b0, "aaaaaaaa-bbbb-4cc3-98c4-dc0c0c07398f")).toBe(
    "017f22e2-79b0-7cc3-98c4-dc0c0c07398f",
  );
});
