import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { ITEM_FILTERS } from "../../../rules/checklist";
import AppText from "../../UI/AppText";
import Tappable from "../../UI/Tappable";
import FilterChip from "./FilterChip";

// All, Open and Blockers with their counts, and the way into Organize.
const ChecklistFilter = ({ list, filter, onChoose, onOrganize, ...counts }) => {
  const t = useWords();
  const choose = (name) => {
    list.current.scrollToOffset({ offset: 0, animated: false });
    onChoose(name);
  };
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t("filter.label")} style={styles.choices}>
        {Object.keys(ITEM_FILTERS).map((name) => (
          <FilterChip
            key={name}
            name={name}
            total={counts[name]}
            selected={name === filter}
            onChoose={choose}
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
  bar: { flexDirection: "row", flexWrap: "wrap", backgroundColor: colors.page },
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
