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

const notText = mistyped("notText");

export const anyText = v.string(notText);
export const flag = v.boolean(mistyped("notBoolean"));
export const number = v.pipe(v.number(mistyped("notNumber")), v.finite("hugeNumber"));
export const oneOf = (options) => v.picklist(options, mistyped("unknownValue"));
export const group = (entries) => v.object(entries, mistyped("notObject"));
export const orNull = (schema) => v.nullish(schema, null);
export const orFalse = v.nullish(flag, false);
export const listOf = (schema) => v.nullish(v.array(schema, "notList"), () => []);

// The pipes below are flat, and absent text skips them: an import runs them a million times.
const fitting = (max) => v.check((value) => !value || fitsIn(value, max), `tooLong:${max}`);

export const text = (max) => v.pipe(anyText, v.transform(cleanText), fitting(max));

export const requiredText = (max) => v.pipe(...text(max).pipe, v.nonEmpty("required"));

const cleanOrNull = (value) => cleanText(value) || null;
export const optionalText = (max) =>
  orNull(v.pipe(anyText, v.transform(cleanOrNull), fitting(max)));

export const wholeNumber = (min, max) => {
  const fault = `outOfRange:${max}:${min}`;
  return v.pipe(
    number,
    v.check((n) => Number.isInteger(n) && n >= min && n <= max, fault),
    v.metadata({ whenUnreadable: fault }),
  );
};

// Ids become routes and object keys, so they are kept plain.
const PLAIN_ID = /^[\w-]{1,64}$/;
export const id = v.custom(
  (value) => typeof value === "string" && PLAIN_ID.test(value) && !(value in Object.prototype),
  (issue) => (typeof issue.input === "string" ? "badId" : notText(issue)),
);

// The ranges are spelled out, because Hermes' Date rolls month 13 or hour 25 over.
const DAY = "\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])";
const HOUR = "(?:[01]\\d|2[0-3])";
const SIXTIETH = "[0-5]\\d";
const CLOCK = `${HOUR}:${SIXTIETH}(?::${SIXTIETH}(?:\\.\\d+)?)?`;
const ISO_TIME = new RegExp(`^(${DAY})[T ](${CLOCK})(?:Z|([+-]${HOUR}):?(${SIXTIETH})?)$`);
const UTC_TIME = new RegExp(`^${DAY}T${CLOCK}Z$`);

const dayExists = (value) => {
  const date = Number(value.slice(8, 10));
  return date <= 28 || new Date(value.slice(0, 10)).getUTCDate() === date;
};

// Returns null for a time with no offset, one that does not exist, or one past the year 9999.
export const toUtc = (value) => {
  if (!dayExists(value)) return null;
  // Nearly every time is already as the app stores it, and a backup holds 100,000 of them.
  if (value.length === 24 && UTC_TIME.test(value)) return value;
  const [, day, clock, hours = "+00", minutes = "00"] = ISO_TIME.exec(value) ?? [];
  const utc = day && new Date(`${day}T${clock}${hours}:${minutes}`).toJSON();
  return utc?.length === 24 ? utc : null;
};

export const time = v.pipe(anyText, v.transform(toUtc), v.string("badTime"));

// Lets a form feed the number schema `target` with typed text. Blank text is null.
export const typedNumber = (target) => {
  // The usual faults suggest a decimal, which a whole-number field would then refuse.
  const { whenUnreadable } = v.getMetadata(target.wrapped ?? target);
  return v.pipe(
    v.nullish(v.union([v.string(), v.number()], whenUnreadable ?? "notNumber"), ""),
    v.rawTransform(({ dataset, addIssue }) => {
      const { value = null, fault } = readNumber(String(dataset.value));
      if (fault && fault !== "required") addIssue({ message: whenUnreadable ?? fault });
      return value;
    }),
    target,
  );
};
