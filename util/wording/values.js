// Puts stored values into the current language, for screens and for Markdown alike.
import { toUtc } from "../../rules/fields";
import { plainNumber } from "../../rules/numbers";
import { releaseFields } from "../../rules/records";
import { formatTime } from "../time";

const MINUTE_FIELDS = ["expectedDurationMin", "dueOffsetMin"];
const CHOICE_FIELDS = ["risk", "stage", "outcome", "phase", "level", "status", "direction"];

export const ALL_FACTS = [
  ...Object.keys(releaseFields),
  "deployStartedAt",
  "deployedAt",
  "completedAt",
];

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
export const labelled = (t, field, text) => text && `${t(`field.${field}`)}: ${text}`;

// An imported event may name a field or a value that has no translation, and `t` then returns the
// path. Passing `defaultValue` instead would keep the word from being cached.
export const wordFor = (t, group, key) => {
  if (!/^[a-z]+$/i.test(key) || key in Object.prototype) return key;
  const path = `${group}.${key}`;
  const word = t(path);
  return word === path ? key : word;
};

export const valueText = (t, field, value, timePattern) => {
  if (value === "") return t("common.empty");
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (typeof value === "number") {
    return MINUTE_FIELDS.includes(field)
      ? t("common.minutes", { count: value })
      : plainNumber(value);
  }
  const time = field.endsWith("At") && toUtc(value);
  if (time) return formatTime(t, time, timePattern);
  return CHOICE_FIELDS.includes(field) ? wordFor(t, field, value) : value;
};

// The filled fields among `fields`, as { field, label, text }.
export const factsOf = (t, source, fields = Object.keys(source), timePattern) =>
  fields.flatMap((field) => {
    if (field === "customFields") {
      return source.customFields.map(({ label, value }) => ({
        label,
        text: value ?? t("common.empty"),
      }));
    }
    const value = source[field] ?? null;
    if (value === null) return [];
    return [{ field, label: t(`field.${field}`), text: valueText(t, field, value, timePattern) }];
  });

export const measureText = (value, unit) => `${plainNumber(value)}${unit ? ` ${unit}` : ""}`;

export const thresholdText = (t, { threshold, direction, unit }) =>
  threshold === null || !direction
    ? t("monitoring.noThreshold")
    : t(`monitoring.limit.${direction}`, { limit: measureText(threshold, unit) });

export const referenceOf = ({ serviceName, version }) => dotted(serviceName, version);
