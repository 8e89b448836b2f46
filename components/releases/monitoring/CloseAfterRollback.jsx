import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useFeedback } from "../../../hooks/useFeedback";
import { releasePath } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// Asks whether to close the release, once its rollback is saved and the form has gone.
// It waits for the address, since a change of address closes every dialog.
const CloseAfterRollback = ({ releaseId, rolledBack }) => {
  const { report } = useFeedback();
  const perform = useReleaseAction(releaseId);
  const inFront = usePathname() === releasePath(releaseId);
  const asked = useRef(rolledBack);
  useEffect(() => {
    if (!rolledBack || !inFront || asked.current) return;
    asked.current = true;
    report(() => perform({ type: "close", unasked: true }));
  }, [rolledBack, inFront, perform, report]);
  return null;
};

export default CloseAfterRollback;
