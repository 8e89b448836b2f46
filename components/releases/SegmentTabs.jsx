import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, space, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import AppText from "../UI/AppText";
import Tappable from "../UI/Tappable";

const SEGMENTS = ["checklist", "decision", "monitoring", "timeline"];

// Switches between the four parts of a release. A prop named after one marks trouble there.
const SegmentTabs = ({ value, onChange, ...trouble }) => {
  const t = useWords();
  return (
    <View role="tablist" style={styles.tabs}>
      {SEGMENTS.map((segment) => {
        const selected = segment === value;
        const name = t(`segment.${segment}`);
        return (
          <Tappable
            key={segment}
            role="tab"
            aria-selected={selected}
            aria-label={trouble[segment] ? `${name}, ${t("release.trouble")}` : name}
            onPress={() => onChange(segment)}
            style={[styles.tab, selected && styles.selected]}
          >
            <AppText
              variant="label"
              color={selected ? colors.primary : colors.muted}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {name}
            </AppText>
            {trouble[segment] && <View style={styles.mark} />}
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
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderBottomColor: colors.clear,
    borderBottomWidth: 2,
  },
  mark: {
    width: 7,
    height: 7,
    marginLeft: 2,
    marginRight: -9,
    marginTop: -10,
    borderRadius: 4,
    backgroundColor: tones.red.ink,
  },
  selected: { borderBottomColor: colors.primary },
});
