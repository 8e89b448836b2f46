import { groupedBy } from "./collections";

// The Dashboard's groups, most urgent first, and the reasons that put a release in each.
const GROUPS = Object.entries({
  rolledBack: ["rolledBack"],
  monitoring: [
    "breach",
    "failedCheckpoint",
    "overdueCheckpoint",
    "pendingCheckpoint",
    "unmetBlocker",
    "standingNoGo",
    "outdatedGo",
    "openBlocking",
  ],
  overdue: ["overdue"],
  deploying: ["deploying"],
  waiting: ["awaitsDecision", "awaitsNewDecision", "awaitsDeploy"],
});

const groupOf = ({ reasons }) =>
  GROUPS.find(([, kinds]) => kinds.some((kind) => reasons.includes(kind)))?.[0] ?? null;

// Sorts the cards of the open releases into groups, and counts those that need no attention.
export const attentionOf = (cards) => {
  const byGroup = groupedBy(cards, groupOf);
  return {
    groups: GROUPS.flatMap(([group]) =>
      byGroup.has(group) ? { group, cards: byGroup.get(group) } : [],
    ),
    otherCount: byGroup.get(null)?.length ?? 0,
  };
};
