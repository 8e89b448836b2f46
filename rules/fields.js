// The building blocks of every schema. A fault's message is "code", "code:max" or "code:max:min".
import * as v from "valibot";
import { readNumber } from "./numbers";
import { cleanText, fitsIn } from "./text";

export const faultOf = (issue) => {
  const [code, max, min] = issue.message.split(":");
  return { code, ...(max && { max: Number(max) }), ...(min && { min: Number(min) }) };
};

const mistyped = (code) => (issue) =>
  issue.input === undefined || issue.input === null ? "required" : code;

export const anyText = v.string(mistyped("notText"));
export const flag = v.boolean(mistyped("notBoolean"));
export const number = v.pipe(v.number(mistyped("notNumber")), v.finite("hugeNumber"));
export const oneOf = (options) => v.picklist(options, mistyped("unknownValue"));
export const group = (entries) => v.object(entries, mistyped("notObject"));
export const orNull = (schema) => v.nullish(schema, null);
export const orFalse = v.nullish(flag, false);
export const listOf = (schema) => v.nullish(v.array(schema, "notList"), () => []);

export const text = (max) =>
  v.pipe(
    anyText,
    v.transform(cleanText),
    v.check((value) => fitsIn(value, max), `tooLong:${max}`),
  );

export const requiredText = (max) => v.pipe(text(max), v.nonEmpty("required"));

export const optionalText = (max) =>
  v.pipe(
    v.nullish(text(max), ""),
    v.transform((value) => value || null),
  );

export const wholeNumber = (min, max) =>
  v.pipe(
    number,
    v.check((n) => Number.isInteger(n) && n >= min && n <= max, `outOfRange:${max}:${min}`),
  );

// Ids become routes and object keys, so they are kept plain.
export const id = v.pipe(
  anyText,
  v.check((value) => /^[\w-]{1,64}$/.test(value) && !(value in Object.prototype), "badId"),
);

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d)?)$/;

// Returns null for a time with no offset, on a day that does not exist, or past the year 9999.
export const toUtc = (value) => {
  // Nearly every time is already as the app stores it, and a backup holds 100,000 of them.
  if (value.length === 24 && new Date(value).toJSON() === value) return value;
  const [, day, clock, hours = "+00", minutes = "00"] = ISO_TIME.exec(value) ?? [];
  if (!day || new Date(day).getUTCDate() !== Number(day.slice(8))) return null;
  const utc = new Date(`${day}T${clock}${hours}:${minutes}`).toJSON();
  return utc?.length === 24 ? utc : null;
};

export const time = v.pipe(anyText, v.transform(toUtc), v.string("badTime"));

// Lets a form feed the number schema `target` with typed text. Blank text is null.
export const typedNumber = (target) =>
  v.pipe(
    v.nullish(v.union([v.string(), v.number()], "notNumber"), ""),
    v.rawTransform(({ dataset, addIssue }) => {
      const { value = null, fault } = readNumber(String(dataset.value));
      if (fault && fault !== "required") addIssue({ message: fault });
      return value;
    }),
    target,
  );
