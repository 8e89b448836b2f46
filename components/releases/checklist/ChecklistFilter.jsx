import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { ITEM_FILTERS } from "../../../rules/checklist";
import AppText from "../../UI/AppText";
import Pill from "../../UI/Pill";
import Tappable from "../../UI/Tappable";

// All, Open and Blockers with their counts, and the way into Organize.
// It stands outside the list, because React Native drops taps on a sticky header that has moved.
const ChecklistFilter = ({ items, filter, onChoose, onOrganize }) => {
  const t = useWords();
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t("filter.label")} style={styles.choices}>
        {Object.entries(ITEM_FILTERS).map(([name, matches]) => (
          <Pill
            key={name}
            compact
            label={t(`filter.${name}`, { total: items.filter(matches).length })}
            selected={name === filter}
            onPress={() => onChoose(name)}
          />
        ))}
      </View>
      {onOrganize && (
        <Tappable onPress={onOrganize} style={styles.organize}>
          <AppText variant="label" color={colors.primary} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {t("organize.title")}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

export default ChecklistFilter;

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: space.md },
  choices: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xs,
  },
  organize: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
});
