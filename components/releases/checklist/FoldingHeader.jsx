import { memo } from "react";
import { ChevronDown, ChevronUp } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import SectionHeader from "../../items/SectionHeader";
import Icon from "../../UI/Icon";

// The header of a section, which folds its items away.
const FoldingHeader = ({ id, label, folded, settled, total, onFold }) => {
  const t = useWords();
  return (
    <SectionHeader
      label={label}
      count={t("item.progress", { settled, total })}
      closes={folded}
      after={<Icon icon={folded ? ChevronDown : ChevronUp} />}
      aria-expanded={!folded}
      onPress={() => onFold(id)}
    />
  );
};

export default memo(FoldingHeader);
