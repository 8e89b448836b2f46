// Puts stored values into the current language, for screens and for Markdown alike.
import { toUtc } from "../rules/fields";
import { releaseFields } from "../rules/records";
import { formatTime } from "./time";

const TIME_FIELDS = ["scheduledAt", "deployedAt", "completedAt", "recordedAt", "rolledBackAt"];
const MINUTE_FIELDS = ["expectedDurationMin", "dueOffsetMin"];
const CHOICE_FIELDS = ["risk", "stage", "outcome", "phase", "level", "status", "direction"];

// An imported event may name a field or a value that has no translation.
const wordFor = (t, group, key) =>
  /^[a-z]+$/i.test(key) && !(key in Object.prototype)
    ? t(`${group}.${key}`, { defaultValue: key })
    : key;

const valueText = (t, field, value, timePattern) => {
  if (value === "") return t("common.empty");
  if (typeof value === "boolean") return t(value ? "common.yes" : "common.no");
  if (TIME_FIELDS.includes(field) && toUtc(value)) return formatTime(t, value, timePattern);
  if (MINUTE_FIELDS.includes(field) && typeof value === "number") {
    return t("common.minutes", { count: value });
  }
  return CHOICE_FIELDS.includes(field) ? wordFor(t, field, String(value)) : String(value);
};

// The filled fields among `fields`, as { label, text }.
export const factsOf = (t, release, fields, timePattern) =>
  fields.flatMap((field) => {
    if (field === "customFields") {
      return release.customFields.map(({ label, value }) => ({
        label,
        text: value ?? t("common.empty"),
      }));
    }
    const value = release[field] ?? null;
    if (value === null) return [];
    return [{ field, label: t(`field.${field}`), text: valueText(t, field, value, timePattern) }];
  });

export const ALL_FACTS = [...Object.keys(releaseFields), "deployedAt", "completedAt"];

// A change as { label, from, to }. A side that did not exist is null.
export const describeChange = (t, { field, label, from, to }, timePattern) => {
  const name = field === "customFields" ? null : wordFor(t, "field", field);
  const side = (value) => (value === null ? null : valueText(t, field, value, timePattern));
  return { label: [label, name].filter(Boolean).join(" · "), from: side(from), to: side(to) };
};

// A warning, a closing issue or a cause of an outdated Go, by its locale group.
export const findingText = (t, group, { kind, subject }) => t(`${group}.${kind}`, { subject });

export const eventHeadline = (t, { kind, subject, titles = [] }) =>
  t(`event.${kind}`, { subject, ...(kind === "itemsPasted" && { count: titles.length }) });

// A change of these only repeats the headline when the thing is new or gone.
const NAMING_FIELDS = ["label", "name"];

export const eventChanges = ({ changes }) =>
  changes.filter(
    ({ field, from, to }) => !(NAMING_FIELDS.includes(field) && (from === null || to === null)),
  );

export const removalText = (t, { how, status, restored }) =>
  [t(`removal.${how}`), t(`removal.was.${status}`), restored && t("removal.restored")]
    .filter(Boolean)
    .join(" · ");

export const measureText = (value, unit) => (unit ? `${value} ${unit}` : String(value));

export const thresholdText = (t, { threshold, direction, unit }) =>
  threshold === null || !direction
    ? t("monitoring.noThreshold")
    : t(`monitoring.limit.${direction}`, { limit: measureText(threshold, unit) });

export const referenceOf = ({ serviceName, version }) =>
  version ? `${serviceName} · ${version}` : serviceName;
