import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, space } from "../../constants/tokens";
import AppText from "../UI/AppText";
import Tappable from "../UI/Tappable";

const SEGMENTS = ["checklist", "decision", "monitoring", "timeline"];

// Switches between the four parts of a release.
const SegmentTabs = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {SEGMENTS.map((segment) => {
        const selected = segment === value;
        return (
          <Tappable
            key={segment}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(segment)}
            style={[styles.tab, selected && styles.selected]}
          >
            <AppText
              variant="label"
              color={selected ? colors.primary : colors.muted}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {t(`segment.${segment}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

export default memo(SegmentTabs);

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderBottomColor: colors.clear,
    borderBottomWidth: 2,
  },
  selected: { borderBottomColor: colors.primary },
});
