// The words for concerns, outdated Gos, removed blockers and decisions.
import { groupedByKind } from "../../rules/concerns";
import { CONCERN_KINDS } from "../../rules/concernTable";
import { formatTime } from "../time";
import { changedLinesOf, changeText, describeChange } from "./changes";
import { dotted, labelled, measureText, thresholdText, withColon } from "./values";

const breachText = (t, name, reading, timePattern) =>
  dotted(
    withColon(t, name, measureText(reading.value, reading.unit)),
    thresholdText(t, reading),
    labelled(t, "recordedAt", formatTime(t, reading.recordedAt, timePattern)),
  );

const concernLine = (t, { subject, reading, change, reason }, timePattern) =>
  dotted(
    reading ? breachText(t, subject, reading, timePattern) : subject,
    change &&
      changeText(t, describeChange(t, changedLinesOf(change), { showNone: true, timePattern })),
    labelled(t, "reason", reason),
  );

// Concerns by kind, gravest first, as { kind, heading, lines }.
export const concernGroups = (t, all, timePattern) =>
  groupedByKind(all).map(({ kind, concerns }) => ({
    kind,
    heading: t(`concern.${kind}`, { count: concerns.length }),
    lines: concerns.map((concern) => concernLine(t, concern, timePattern)).filter(Boolean),
  }));

export const causeText = (t, { kind, subject }) => t(`cause.${kind}`, { subject });

export const removalText = (t, { how, phase, status, restored }) =>
  dotted(
    t(`removal.${how}`),
    phase === "post" && t("phase.post"),
    t(`removal.was.${how === "leftOut" ? "neverDone" : status}`),
    restored && t(`removal.restored.${phase}`),
  );

// What was irregular at a decision, from its brief.
export const tallyText = (t, { counts }) =>
  dotted(
    ...CONCERN_KINDS.map(
      (kind) => counts[kind] > 0 && t(`concern.${kind}`, { count: counts[kind] }),
    ),
  );
