import { ArrowDown, ArrowUp } from "../../../constants/icons";
import { useTap } from "../../../hooks/useTap";
import { useWords } from "../../../hooks/useWords";
import RowButton from "../../items/RowButton";
import SectionHeader from "../../items/SectionHeader";
import { useMenu } from "../../UI/overlay/useMenu";
import SelectionMark from "./SelectionMark";

// A section's header in Organize, which selects all of its items or none, and moves them as a whole.
const SelectableHeader = ({ label, items, isFirst, isLast, chosen, onSelect, onMove }) => {
  const t = useWords();
  const showMenu = useMenu();
  const ids = items.map(({ id }) => id);
  const all = ids.every((id) => chosen.has(id));
  const checked = all || (ids.some((id) => chosen.has(id)) && "mixed");
  const openMenu = useTap(() =>
    showMenu(label, [
      !isFirst && { icon: ArrowUp, label: t("item.moveUp"), run: () => onMove(ids[0], -1) },
      !isLast && { icon: ArrowDown, label: t("item.moveDown"), run: () => onMove(ids[0], 1) },
    ]),
  );
  return (
    <SectionHeader
      label={label}
      count={ids.length}
      before={<SelectionMark checked={checked} />}
      role="checkbox"
      aria-checked={checked}
      aria-label={t("organize.selectSection", { subject: label })}
      onPress={() => onSelect(ids, !all)}
    >
      {!(isFirst && isLast) && <RowButton subject={label} onPress={openMenu} />}
    </SectionHeader>
  );
};

export default SelectableHeader;
