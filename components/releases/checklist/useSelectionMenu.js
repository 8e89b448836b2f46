import { Blocker, Flag, Phase, SectionLabel, Trash } from "../../../constants/icons";
import { useAsk } from "../../../hooks/useAsk";
import { useFeedback } from "../../../hooks/useFeedback";
import { useWords } from "../../../hooks/useWords";
import { sectionLabels } from "../../../rules/sections";
import { LEVELS, PHASES } from "../../../rules/values";
import { draftKey } from "../../../util/draftKeys";
import { useMenu } from "../../UI/overlay/useMenu";
import { useReleaseAction } from "../useReleaseAction";
import SectionDialog from "./SectionDialog";

// Opens the sheet of what would change the `selected` items. Each choice is one action.
export const useSelectionMenu = ({ release, items }, selected, onChanged) => {
  const t = useWords();
  const ask = useAsk();
  const showMenu = useMenu();
  const { announce } = useFeedback();
  const perform = useReleaseAction(release.id);
  const count = selected.length;

  const apply = async (type, fields, formKeys) => {
    const saved = await perform({ type, itemIds: selected.map(({ id }) => id), fields }, formKeys);
    if (!saved) return false;
    announce(fields ? "event.itemsEdited" : "event.itemsDeleted", { count });
    onChanged();
    return true;
  };
  const choices = (icon, key, field, values) =>
    values
      .filter((value) => selected.some((item) => item[field] !== value))
      .map((value) => ({
        icon,
        label: t(`item.${key}.${value}`),
        run: () => apply("editItems", { [field]: value }),
      }));
  const setSection = () =>
    ask(SectionDialog, {
      labels: sectionLabels(items),
      draft: draftKey("release", release.id, "section"),
      onSave: (fields, formKeys) => apply("editItems", fields, formKeys),
    });

  return () =>
    showMenu(t("common.items", { count }), [
      ...choices(Phase, "moveTo", "phase", PHASES),
      ...choices(Blocker, "setBlocking", "blocking", [true, false]),
      ...choices(Flag, "setLevel", "level", LEVELS),
      { icon: SectionLabel, label: t("organize.setSection"), run: setSection },
      { icon: Trash, label: t("common.delete"), danger: true, run: () => apply("deleteItems") },
    ]);
};
