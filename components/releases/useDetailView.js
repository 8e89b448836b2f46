import { useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { dismissToast } from "../../hooks/useFeedback";
import { inListOrder, isNeededBeforeClosing } from "../../rules/checklist";
import { isDeploying } from "../../rules/stages";
import { draftKey } from "../../util/draftKeys";

const SEGMENT_OF_STAGE = { prep: "checklist", monitoring: "monitoring" };

// In deploy the checklist is the runbook, and the release opens on its next step.
const openingOf = (record) => {
  const step = isDeploying(record) && inListOrder(record.items).find(isNeededBeforeClosing);
  if (step) return { segment: "checklist", itemId: step.id };
  return { segment: SEGMENT_OF_STAGE[record.release.stage] ?? "decision" };
};

// What Release Detail shows: its `segment`, and what was asked of that: to show the item `itemId`,
// to be `organizing`, or to be `deciding`. `visit` counts the changes of segment.
export const useDetailView = (record) => {
  const [view, setView] = useState(() => ({ ...openingOf(record), visit: 0 }));
  // A form that has been typed in is never folded away.
  const typed = useSelector(
    ({ drafts }) => draftKey("release", record.release.id, "decision") in drafts,
  );
  if (typed && view.segment === "decision" && !view.deciding) setView({ ...view, deciding: {} });

  const show = (next) => {
    dismissToast();
    if (!next.deciding) Keyboard.dismiss();
    setView(({ segment, visit }) => ({ ...next, visit: visit + Number(segment !== next.segment) }));
  };
  return {
    ...view,
    show,
    showOpening: (saved) => show(openingOf(saved)),
    // Keeps the segment, and forgets what was asked of it.
    settle: () => setView(({ segment, visit }) => ({ segment, visit })),
    forgetItem: () => setView(({ itemId, ...rest }) => rest),
  };
};
