import { useWords } from "../../../hooks/useWords";
import SectionHeader from "../../items/SectionHeader";
import SelectionMark from "./SelectionMark";

// A section's header in Organize, which selects all of its items or none.
const SelectableHeader = ({ label, ids, chosen, onSelect }) => {
  const t = useWords();
  const all = ids.every((id) => chosen.has(id));
  const checked = all || (ids.some((id) => chosen.has(id)) && "mixed");
  return (
    <SectionHeader
      label={label}
      count={ids.length}
      before={<SelectionMark checked={checked} />}
      role="checkbox"
      aria-checked={checked}
      aria-label={t("organize.selectSection", { subject: label })}
      onPress={() => onSelect(ids, !all)}
    />
  );
};

export default SelectableHeader;
