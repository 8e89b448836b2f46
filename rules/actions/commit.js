import {
  hasEnteredDeploy,
  hasReachedDecision,
  hasStandingGo,
  isDeployedBeforeGo,
  outdatedCauses,
} from "../gate";
import { isPostdated, lastEntryTime } from "../monitoring";
import { withUnmetMarks } from "../removals";
import { isComplete } from "../stages";
import { EVENT_TYPE_OF_KIND } from "../values";

const withPostdatedMarks = ({ release, readings }, now) => {
  const limit = lastEntryTime(release, now);
  const needsMark = (reading) => !reading.postdated && isPostdated(reading, limit);
  if (!readings.some(needsMark)) return readings;
  return readings.map((reading) =>
    needsMark(reading) ? { ...reading, postdated: true } : reading,
  );
};

// Writes down what can be seen now but must outlast the present state. An imported record
// arrives without these marks, so they are set before every action as well as after it.
export const withHistoryMarks = (record, now) => ({
  ...record,
  readings: withPostdatedMarks(record, now),
  release: {
    ...record.release,
    reachedDecision: hasReachedDecision(record),
    enteredDeploy: hasEnteredDeploy(record),
    deployedBeforeGo: isDeployedBeforeGo(record),
    goOutdatedBy: outdatedCauses(record),
    removedBlockers: isComplete(record) ? record.release.removedBlockers : withUnmetMarks(record),
  },
});

// Applies a handler's result and adds the action's one event.
// `release` is a patch, `outdatedBy` lists causes that void a Go, and the rest replaces lists.
export const commit = (record, { detail, release, outdatedBy = [], ...lists }, context) => {
  const { now, newId, summarize } = context;
  const patched = { ...record.release, ...release, updatedAt: now };
  const known = new Set(patched.goOutdatedBy.map(({ kind, subject }) => `${kind} ${subject}`));
  const fresh = outdatedBy.filter(({ kind, subject }) => !known.has(`${kind} ${subject}`));
  const next = withHistoryMarks(
    {
      ...record,
      ...lists,
      release: { ...patched, goOutdatedBy: [...patched.goOutdatedBy, ...fresh] },
    },
    now,
  );
  const outdatesGo = hasStandingGo(record) && next.release.goOutdatedBy.length > 0;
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
