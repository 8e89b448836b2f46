import { pick } from "./changes";
import { nextPosition } from "./checklist";
import { ITEM_FIELDS } from "./templates";
import { PHASES } from "./values";

// Makes open items from `sources`, placed in order after the `existing` ones of their phase.
export const newItems = (releaseId, existing, sources, { newId }) => {
  const next = Object.fromEntries(PHASES.map((phase) => [phase, nextPosition(existing, phase)]));
  return sources.map((source) => ({
    id: newId(),
    releaseId,
    phase: source.phase,
    ...pick(source, ITEM_FIELDS),
    status: "open",
    position: next[source.phase]++,
    sourceTemplateId: source.sourceTemplateId ?? null,
    doneAt: null,
  }));
};
