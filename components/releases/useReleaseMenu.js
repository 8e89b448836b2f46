import { router } from "expo-router";
import { useDispatch } from "react-redux";
import { Copy, Pencil, Share, Trash } from "../../constants/icons";
import { useAsk } from "../../hooks/useAsk";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import { deleteRecord } from "../../store/records";
import { shareMarkdown } from "../../store/sharing";
import DangerDialog from "../UI/overlay/DangerDialog";
import { useMenu } from "../UI/overlay/useMenu";
import { useReleaseMoves } from "./useReleaseMoves";

// Opens a release's "More actions".
export const useReleaseMenu = (record) => {
  const t = useWords();
  const dispatch = useDispatch();
  const ask = useAsk();
  const showMenu = useMenu();
  const { announce } = useFeedback();
  const { backToPrep, closeUndeployed, rollBack } = useReleaseMoves(record);
  const { id, title } = record.release;

  const remove = async () => {
    const confirmed = await ask(DangerDialog, {
      title: t("release.deleteTitle"),
      text: t("release.deleteText", { count: record.decisions.length, subject: title }),
      confirmLabel: t("release.delete"),
    });
    if (!confirmed) return;
    // Leaving first keeps the screen from sliding away as "Not found". Going back only one
    // screen would take a copy to its original, which looks like the release just deleted.
    router.dismissAll();
    await dispatch(deleteRecord("release", id));
    announce("toast.releaseDeleted");
  };

  return () =>
    showMenu(title, [
      { icon: Pencil, label: t("common.edit"), run: () => router.push(`/release-form?edit=${id}`) },
      { icon: Share, label: t("release.share"), run: () => dispatch(shareMarkdown(id)) },
      {
        icon: Copy,
        label: t("common.duplicate"),
        run: () => router.push(`/release-form?copy=${id}`),
      },
      backToPrep,
      closeUndeployed,
      rollBack,
      { icon: Trash, label: t("common.delete"), danger: true, run: remove },
    ]);
};
