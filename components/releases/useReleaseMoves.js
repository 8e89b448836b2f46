import { useTranslation } from "react-i18next";
import { Back, Calendar, CrossCircle, Flag, Rollback } from "../../constants/icons";
import { useAsk } from "../../hooks/useAsk";
import { canCloseRolledBack, canCloseUndeployed, canRollBack } from "../../rules/stages";
import RollbackForm from "./monitoring/RollbackForm";
import TimeForm from "./TimeForm";
import { useReleaseAction } from "./useReleaseAction";

// The ways off the ordinary path, each { icon, label, run } where it is open and false where not.
export const useReleaseMoves = (record) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const { release } = record;
  const perform = useReleaseAction(release.id);
  const move = (icon, key, run) => ({ icon, label: t(`move.${key}`), run });
  const close = () => perform({ type: "close" });

  const reschedule = () =>
    ask(TimeForm, {
      title: t("move.reschedule"),
      name: "scheduledAt",
      value: release.scheduledAt,
      onSave: (fields) => perform({ type: "editDetails", fields }),
    });
  const rollBack = async () => {
    const onSave = (fields) => perform({ type: "rollBack", fields });
    if (await ask(RollbackForm, { release, onSave })) await close();
  };

  return {
    reschedule: canCloseUndeployed(record) && move(Calendar, "reschedule", reschedule),
    backToPrep:
      release.stage === "decision" &&
      move(Back, "backToPrep", () => perform({ type: "backToPrep" })),
    closeUndeployed: canCloseUndeployed(record) && move(CrossCircle, "closeUndeployed", close),
    rollBack: canRollBack(record) && move(Rollback, "rollBack", rollBack),
    closeRolledBack: canCloseRolledBack(record) && move(Flag, "close", close),
  };
};
