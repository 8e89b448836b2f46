import { memo } from "react";
import { StyleSheet } from "react-native";
import { BAR_TEXT_SCALE, colors, radius } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Tappable from "../../UI/Tappable";

// One of the checklist's filters. It is narrower than a Pill, so that all three fit a small phone.
const FilterChip = ({ name, total, selected, onChoose }) => {
  const t = useWords();
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={() => onChoose(name)}
      style={styles.target}
    >
      <AppText
        variant="chip"
        color={selected ? colors.card : colors.text}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={[styles.chip, selected && styles.selected]}
      >
        {t(`filter.${name}`, { total })}
      </AppText>
    </Tappable>
  );
};

export default memo(FilterChip);

const styles = StyleSheet.create({
  target: { justifyContent: "center", borderRadius: radius.chip },
  chip: {
    paddingHorizontal: 8,
    paddingVertical: 6,
    overflow: "hidden",
    textAlign: "center",
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
