import { StyleSheet, View } from "react-native";
import { Check } from "../../constants/icons";
import { fillOf, layout } from "../../constants/layout";
import { colors, radius, space, tones } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const CHOSEN = { ink: colors.onPrimaryTint, fill: colors.primaryTint };
const IDLE = { ink: colors.text, fill: colors.card, line: colors.divider };

// A chip that can be tapped. It is a radio button when `selected` is given.
const Pill = ({ label, selected, tone, icon, ...props }) => {
  const { ink, fill, line = ink } = selected ? (tones[tone] ?? CHOSEN) : IDLE;
  const choice = selected !== undefined && { role: "radio", "aria-checked": selected };
  const mark = icon ?? (selected && Check);
  return (
    <Tappable style={styles.target} {...choice} {...props}>
      <View style={[styles.pill, fillOf(fill, line)]}>
        {mark && <Icon icon={mark} size={16} color={ink} />}
        <AppText variant="label" color={ink} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
};

export default Pill;

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", borderRadius: radius.search },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.search,
    borderWidth: 1,
  },
});
