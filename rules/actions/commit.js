import { outdatedCauses } from "../gate";
import { EVENT_TYPE_OF_KIND } from "../values";

// Writes down what can be seen now but must outlast the present state. An imported record
// arrives without these marks, so they are set before every action as well as after it.
export const withHistoryMarks = (record) => {
  const { release, decisions } = record;
  const hadGo = decisions.some(({ verdict }) => verdict === "go");
  return {
    ...record,
    release: {
      ...release,
      reachedDecision: release.reachedDecision || release.stage !== "prep" || hadGo,
      enteredDeploy: release.enteredDeploy || ["deploy", "monitoring"].includes(release.stage),
      goOutdatedBy: outdatedCauses(record),
    },
  };
};

// Applies a handler's result and adds the action's one event.
// `release` is a patch, `outdatedBy` lists causes that void a Go, and the rest replaces lists.
export const commit = (record, { detail, release, outdatedBy = [], ...lists }, context) => {
  const { now, newId, summarize } = context;
  const patched = { ...record.release, ...release, updatedAt: now };
  const known = new Set(patched.goOutdatedBy.map(({ kind, subject }) => `${kind} ${subject}`));
  const fresh = outdatedBy.filter(({ kind, subject }) => !known.has(`${kind} ${subject}`));
  const next = withHistoryMarks({
    ...record,
    ...lists,
    release: { ...patched, goOutdatedBy: [...patched.goOutdatedBy, ...fresh] },
  });
  const outdatesGo =
    record.release.goOutdatedBy.length === 0 && next.release.goOutdatedBy.length > 0;
  const event = {
    id: newId(),
    releaseId: patched.id,
    type: EVENT_TYPE_OF_KIND[detail.kind],
    summary: summarize(detail),
    at: now,
    detail: { ...detail, outdatesGo },
  };
  return { ...next, events: [event] };
};
