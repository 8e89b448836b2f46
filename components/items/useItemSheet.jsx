import { ArrowDown, ArrowUp, Blocker, Pencil, Trash } from "../../constants/icons";
import { useWords } from "../../hooks/useWords";
import { factsOf } from "../../util/wording/values";
import FactList from "../UI/FactList";
import { useMenu } from "../UI/overlay/useMenu";

// Opens the sheet of an item: its texts, and what can be done with it. `actions` is
// { edit, change, remove }, with `move` to one of `steps` where the list is in view, and with a
// release's own choices `first` and `last`.
export const useItemSheet = () => {
  const t = useWords();
  const showMenu = useMenu();

  const choicesOf = (
    item,
    { edit, change, move, steps, remove, waives, first = [], last = [] },
  ) => {
    const step = (icon, label, index) => index >= 0 && { icon, label, run: () => move(index) };
    const blocking = !item.blocking;
    return [
      ...first,
      {
        icon: Blocker,
        label: t(waives ? "item.waive" : `item.setBlocking.${blocking}`),
        run: () => change({ blocking }),
      },
      { icon: Pencil, label: t("common.edit"), run: edit },
      step(ArrowUp, t("item.moveUp"), steps?.up),
      step(ArrowDown, t("item.moveDown"), steps?.down),
      ...last,
      { icon: Trash, label: t("common.delete"), danger: true, run: remove },
    ];
  };

  return (item, actions) => {
    const facts = factsOf(t, item, ["description", "note"]);
    const choices = actions ? choicesOf(item, actions) : [];
    return showMenu(item.title, choices, facts.length > 0 && <FactList facts={facts} />);
  };
};
