// The words for concerns, outdated Gos, removed blockers and decisions.
import { groupedByKind } from "../../rules/concerns";
import { changedLinesOf, changeText, describeChange } from "./changes";
import { dotted, labelled } from "./values";

const concernLine = (t, { subject, change, reason }, timePattern) =>
  dotted(
    subject,
    change &&
      changeText(describeChange(t, changedLinesOf(change), { showNone: true, timePattern })),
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
    restored && t("removal.restored"),
  );

// What was open or waived at a decision, from its brief.
export const tallyText = (t, { unmetCount, waivedCount, openRequiredCount }) => {
  const counts = {
    unmetBlocker: unmetCount,
    waivedBlocker: waivedCount,
    openRequired: openRequiredCount,
  };
  return dotted(
    ...Object.entries(counts).map(([kind, count]) => count > 0 && t(`concern.${kind}`, { count })),
  );
};
