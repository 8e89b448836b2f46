import { StyleSheet, View } from "react-native";
import { Check } from "../../constants/icons";
import { fillOf, layout } from "../../constants/layout";
import { BAR_TEXT_SCALE, colors, radius, space, tones } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const CHOSEN = { ink: colors.onPrimaryTint, fill: colors.primaryTint };
const CHOSEN_COMPACT = { ink: colors.card, fill: colors.primary, line: colors.primary };
const IDLE = { ink: colors.text, fill: colors.card, line: colors.divider };

// A chip that can be tapped. It is a radio button when `selected` is given.
// A `compact` one has no room for a tick, so it shows its choice by a solid fill.
const Pill = ({ label, selected, tone, icon, compact, ...props }) => {
  const chosen = compact ? CHOSEN_COMPACT : (tones[tone] ?? CHOSEN);
  const { ink, fill, line = ink } = selected ? chosen : IDLE;
  const choice = selected !== undefined && { role: "radio", "aria-checked": selected };
  const mark = icon ?? (selected && !compact && Check);
  return (
    <Tappable style={styles.target} {...choice} {...props}>
      <View style={[styles.pill, compact && styles.compact, fillOf(fill, line)]}>
        {mark && <Icon icon={mark} size={16} color={ink} />}
        <AppText
          variant={compact ? "chip" : "label"}
          color={ink}
          maxFontSizeMultiplier={compact ? BAR_TEXT_SCALE : undefined}
          style={layout.shrink}
        >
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
  compact: { paddingHorizontal: space.sm, paddingVertical: 6 },
});
