import { memo } from "react";
import { useWords } from "../../../hooks/useWords";
import ItemText from "../../items/ItemText";
import { rowBody } from "../../items/rowStyles";
import CardSlice from "../../UI/CardSlice";
import Tappable from "../../UI/Tappable";
import SelectionMark from "./SelectionMark";

// An item in Organize. A tap selects it, and `children` is its drag handle.
const SelectableRow = ({ item, depth, closes, today, selected, onSelect, children }) => {
  const t = useWords();
  return (
    <CardSlice closes={closes}>
      <Tappable
        role="checkbox"
        aria-checked={selected}
        aria-label={t("organize.select", { subject: item.title })}
        onPress={() => onSelect([item.id], !selected)}
        style={rowBody[depth]}
      >
        <SelectionMark checked={selected} />
        <ItemText item={item} today={today} />
      </Tappable>
      {children}
    </CardSlice>
  );
};

export default memo(SelectableRow);
