// Puts stored values into the current language, for screens and for Markdown alike.
import { toUtc } from "../../rules/fields";
import { isLaterMinute } from "../../rules/monitoring";
import { plainNumber } from "../../rules/numbers";
import { releaseFields } from "../../rules/records";
import { formatTime } from "../time";

const MINUTE_FIELDS = ["expectedDurationMin", "dueOffsetMin"];
const CHOICE_FIELDS = ["risk", "stage", "outcome", "phase", "level", "status", "direction"];

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
export const withColon = (t, label, text = "") => label + t("common.colon") + text;
export const labelled = (t, field, text) => text && withColon(t, t(`field.${field}`), text);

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
  if (field === "verdict") return wordFor(t, "outcome", value);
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

// Every filled field of a release, or of a snapshot's. A start that was recorded after the deploy
// itself is no true start, and only the Timeline has it.
export const releaseFacts = (t, release, timePattern) => {
  const { version, deployedVersion, deployStartedAt, deployedAt } = release;
  const fields = [
    ...Object.keys(releaseFields),
    !(deployStartedAt && deployedAt && isLaterMinute(deployStartedAt, deployedAt)) &&
      "deployStartedAt",
    "deployedAt",
    deployedVersion !== version && "deployedVersion",
    "completedAt",
  ];
  return factsOf(t, release, fields.filter(Boolean), timePattern);
};

// Who rolled a release back, when and why, and why it was closed.
export const endingFacts = (t, { rollback, closing }, timePattern) => {
  const facts = {
    rollbackReason: rollback?.reason,
    decider: rollback?.decider,
    rolledBackAt: rollback?.at,
    rolledBackVersion: rollback?.version,
    criteriaThen: rollback?.criteria,
    closingReason: closing?.reason,
  };
  return factsOf(t, facts, Object.keys(facts), timePattern);
};

export const measureText = (value, unit) => `${plainNumber(value)}${unit ? ` ${unit}` : ""}`;

export const thresholdText = (t, { threshold, direction, unit }) =>
  threshold === null || !direction
    ? t("monitoring.noThreshold")
    : t(`monitoring.limit.${direction}`, { limit: measureText(threshold, unit) });

export const referenceOf = ({ serviceName, version }) => dotted(serviceName, version);
