import { StyleSheet } from "react-native";
import { fillOf } from "../../constants/layout";
import { radius, tones } from "../../constants/tokens";
import AppText from "./AppText";

// A pastel chip that states a fact.
const Badge = ({ label, tone, small, strong, textScale }) => (
  <AppText
    variant={small ? "caption" : "chip"}
    color={tones[tone].ink}
    maxFontSizeMultiplier={textScale}
    style={[
      styles.chip,
      small && styles.small,
      strong && styles.strong,
      tone === "quiet" && styles.bare,
      fillOf(tones[tone].fill),
    ]}
  >
    {label}
  </AppText>
);

export default Badge;

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  small: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: radius.tile },
  strong: { fontWeight: "700" },
  bare: { paddingHorizontal: 0, borderRadius: 0 },
});
