import { useStore } from "react-redux";
import { Minus, Note, Phase } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { itemsOfPhase, mustBeDone } from "../../../rules/checklist";
import { selectRelease } from "../../../store/records";
import { useItemSheet } from "../../items/useItemSheet";
import { openReleasePage } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// What a tap on an item's row and on its menu do. Neither changes with the items, so a tick
// redraws no other row.
export const useItemActions = (releaseId, readOnly) => {
  const t = useWords();
  const store = useStore();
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
      first: [note, !mustBeDone(item) && item.status !== "na" && skip],
      last: [{ icon: Phase, label: t(`item.moveTo.${phase}`), run: () => change({ phase }) }],
    };
  };

  const onMenu = (item) => {
    const { items } = selectRelease(store.getState(), releaseId);
    return showSheet(item, itemsOfPhase(items, item.phase), !readOnly && actionsOf(item));
  };
  const cycle = (item) => perform({ type: "cycleItem", itemId: item.id });
  return { onPress: readOnly ? undefined : cycle, onMenu };
};
