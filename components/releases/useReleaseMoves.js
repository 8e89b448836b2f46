import { Back, Calendar, CrossCircle, Rollback } from "../../constants/icons";
import { useWords } from "../../hooks/useWords";
import { canCloseUndeployed, canRollBack, isDeciding } from "../../rules/stages";
import { openReleasePage } from "./routes";
import { useReleaseAction } from "./useReleaseAction";

// The ways off the ordinary path, each { icon, label, run } where it is open and false where not.
export const useReleaseMoves = (record) => {
  const t = useWords();
  const { id } = record.release;
  const perform = useReleaseAction(id);
  const move = (icon, key, run) => ({ icon, label: t(`move.${key}`), run });
  const undeployed = canCloseUndeployed(record);
  return {
    reschedule: undeployed && move(Calendar, "reschedule", () => openReleasePage(id, "reschedule")),
    backToPrep:
      isDeciding(record) && move(Back, "backToPrep", () => perform({ type: "backToPrep" })),
    closeUndeployed:
      undeployed && move(CrossCircle, "closeUndeployed", () => perform({ type: "close" })),
    rollBack:
      canRollBack(record) && move(Rollback, "rollBack", () => openReleasePage(id, "rollback")),
  };
};
