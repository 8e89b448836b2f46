import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, radius, space } from "../../constants/tokens";
import AppText from "../UI/AppText";
import Icon from "../UI/Icon";
import Tappable from "../UI/Tappable";

// The three tabs. Unlike the navigator's own bar, it grows with large text.
const TabBar = ({ state, descriptors, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, index) => {
      const { title, icon } = descriptors[route.key].options;
      const selected = index === state.index;
      const color = selected ? colors.primary : colors.muted;
      return (
        <Tappable
          key={route.key}
          role="tab"
          aria-selected={selected}
          onPress={() => navigation.navigate(route.name)}
          style={styles.tab}
        >
          {/* If Android flattens this view while it has no colour, it comes back square. */}
          <View collapsable={false} style={[styles.halo, selected && styles.selected]}>
            <Icon icon={icon} size={22} color={color} />
          </View>
          <AppText
            variant="caption"
            color={color}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.label}
          >
            {title}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);

export default TabBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  halo: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.chip },
  selected: { backgroundColor: colors.primaryTint },
  label: { maxWidth: "100%", fontWeight: "600", textAlign: "center" },
});
