import { ListChecks, Minus, Note, Phase } from "../../../constants/icons";
import { useLatest } from "../../../hooks/useLatest";
import { useWords } from "../../../hooks/useWords";
import { itemsOfPhase, mustBeDone } from "../../../rules/checklist";
import { stepsOf } from "../../../rules/nesting";
import { wouldUnflaggingWaive } from "../../../rules/removals";
import { isComplete } from "../../../rules/stages";
import { useItemSheet } from "../../items/useItemSheet";
import { openReleasePage } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// What a tap on an item's row and on its menu do. Neither changes with the items, so a tick
// redraws no other row. In the checklist, a row moves past those that `isShown`. Away from it,
// `onShow` leads there.
export const useItemActions = (record, { isShown, onShow }) => {
  const t = useWords();
  const releaseId = record.release.id;
  const readOnly = isComplete(record);
  const perform = useReleaseAction(releaseId);
  const showSheet = useItemSheet();

  const actionsOf = (item) => {
    const { id: itemId } = item;
    const change = (fields) => perform({ type: "editItems", itemIds: [itemId], fields });
    const phase = item.phase === "pre" ? "post" : "pre";
    const note = {
      icon: Note,
      label: t(item.note ? "item.editNote" : "item.addNote"),
      run: () => openReleasePage(releaseId, `note/${itemId}`),
    };
    const skip = {
      icon: Minus,
      label: t("item.markNotApplicable"),
      run: () => perform({ type: "markNotApplicable", itemId }),
    };
    return {
      change,
      edit: () => openReleasePage(releaseId, `item?row=${itemId}`),
      move: (index) => perform({ type: "moveItem", itemId, index }),
      remove: () => perform({ type: "deleteItems", itemIds: [itemId] }),
      steps: onShow ? null : stepsOf(itemsOfPhase(record.items, item.phase), itemId, isShown),
      waives: wouldUnflaggingWaive(record, item),
      first: [note, !mustBeDone(item) && item.status !== "na" && skip],
      last: [
        { icon: Phase, label: t(`item.moveTo.${phase}`), run: () => change({ phase }) },
        onShow && { icon: ListChecks, label: t("item.show"), run: () => onShow(itemId) },
      ],
    };
  };

  const onMenu = useLatest((item) => showSheet(item, !readOnly && actionsOf(item)));
  const cycle = useLatest((item) => perform({ type: "cycleItem", itemId: item.id }));
  return { onPress: readOnly ? undefined : cycle, onMenu };
};
