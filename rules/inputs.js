// What each form may send: the stored fields, with numbers accepted as typed text.
import * as v from "valibot";
import { faultOf, group, time, typedNumber } from "./fields";
import { isLaterMinute } from "./monitoring";
import {
  checkpointFields,
  decisionFields,
  itemFields,
  metricFields,
  readingFields,
  releaseFields,
  releaseItemFields,
  templateFields,
} from "./records";
import { InvalidInput, Question } from "./refusals";
import { looksBlank } from "./text";

const form = (fields, ...numberKeys) =>
  group({
    ...fields,
    ...Object.fromEntries(numberKeys.map((key) => [key, typedNumber(fields[key])])),
  });

export const releaseInput = form(releaseFields, "expectedDurationMin");
export const itemInput = form(releaseItemFields);
export const templateItemInput = form(itemFields);
export const templateInput = form(templateFields);
export const decisionInput = form(decisionFields);
const reasonInput = form({ reason: decisionFields.reason });
export const rollbackInput = form({ ...decisionFields, rolledBackAt: time });
export const deployTimeInput = form({ deployedAt: time });
export const checkpointInput = form(checkpointFields, "dueOffsetMin");
export const readingInput = form(readingFields, "value");
export const metricInput = v.pipe(
  form(metricFields, "threshold"),
  v.forward(
    v.check(({ threshold, direction }) => threshold === null || !!direction, "needsDirection"),
    ["direction"],
  ),
);

// Not in the schemas, which must still take such a text where it is stored already.
const withoutBlanks = (value) => {
  if (typeof value === "string") return looksBlank(value) ? "" : value;
  if (Array.isArray(value)) return value.map(withoutBlanks);
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, one]) => [key, withoutBlanks(one)]));
};

export const readInput = (schema, input) => {
  const result = v.safeParse(schema, withoutBlanks(input), { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new InvalidInput(
    Object.fromEntries(result.issues.map((issue) => [v.getDotPath(issue), faultOf(issue)])),
  );
};

export const requirePast = (fields, field, now) => {
  if (isLaterMinute(fields[field], now)) throw new InvalidInput({ [field]: { code: "inFuture" } });
};

// Stops an action until the user has answered. Returns the reason, where one is needed.
export const requireAnswer = (action, code, detail) => {
  if (!action.confirmed) throw new Question(code, detail);
  return detail.needsReason ? readInput(reasonInput, action).reason : null;
};
