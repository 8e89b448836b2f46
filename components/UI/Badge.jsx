import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { radius, space, tones } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

// A pastel chip that states a fact.
const Badge = ({ label, tone, icon, small, textScale }) => {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.chip, small && styles.small, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <AppText
        variant={small ? "caption" : "chip"}
        color={ink}
        maxFontSizeMultiplier={textScale}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  small: { paddingHorizontal: space.sm, paddingVertical: 2 },
});
