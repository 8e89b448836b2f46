import { pick } from "./collections";
import { itemsOfPhase } from "./checklist";
import { releaseItemFields } from "./records";
import { PHASES } from "./values";

const FIELDS = Object.keys(releaseItemFields);

// Makes open items from `sources`, placed in order after the `existing` ones of their phase.
export const newItems = (releaseId, existing, sources, { newId }) => {
  const last = Object.fromEntries(
    PHASES.map((phase) => [phase, itemsOfPhase(existing, phase).at(-1)?.position ?? -1]),
  );
  return sources.map((source) => ({
    id: newId(),
    releaseId,
    ...pick(source, FIELDS),
    status: "open",
    position: ++last[source.phase],
    sourceTemplateId: source.sourceTemplateId ?? null,
    doneAt: null,
  }));
};
