import { ArrowDown, ArrowUp, Blocker, Pencil, Trash } from "../../constants/icons";
import { useWords } from "../../hooks/useWords";
import { neighboursOf } from "../../rules/sections";
import { factsOf } from "../../util/wording/values";
import FactList from "../UI/FactList";
import { useMenu } from "../UI/overlay/useMenu";

// Opens the sheet of an item of the list `ordered`: its texts, and what can be done with it.
// `actions` is { edit, change, move, remove }, with a release's own choices `first` and `last`.
export const useItemSheet = () => {
  const t = useWords();
  const showMenu = useMenu();

  const choicesOf = (item, ordered, { edit, change, move, remove, first = [], last = [] }) => {
    const neighbours = neighboursOf(ordered, item.id);
    const index = neighbours.findIndex(({ id }) => id === item.id);
    const step = (icon, label, to) => to in neighbours && { icon, label, run: () => move(to) };
    const blocking = !item.blocking;
    return [
      ...first,
      { icon: Blocker, label: t(`item.setBlocking.${blocking}`), run: () => change({ blocking }) },
      { icon: Pencil, label: t("common.edit"), run: edit },
      step(ArrowUp, t("item.moveUp"), index - 1),
      step(ArrowDown, t("item.moveDown"), index + 1),
      ...last,
      { icon: Trash, label: t("common.delete"), danger: true, run: remove },
    ];
  };

  return (item, ordered, actions) => {
    const facts = factsOf(t, item, ["description", "note"]);
    const choices = actions ? choicesOf(item, ordered, actions) : [];
    return showMenu(item.title, choices, facts.length > 0 && <FactList facts={facts} />);
  };
};
