import { StyleSheet } from "react-native";
import { fillOf } from "../../constants/layout";
import { colors, radius, space, tones } from "../../constants/tokens";
import ActionArea from "./ActionArea";
import AppText from "./AppText";
import Icon from "./Icon";

const LOOKS = {
  primary: { ink: colors.card, fill: colors.primary },
  go: { ink: colors.card, fill: tones.green.ink },
  danger: { ink: colors.card, fill: tones.red.ink },
  caution: { ink: tones.red.ink, fill: colors.card, line: tones.red.ink },
  outlined: { ink: colors.primary, fill: colors.card, line: colors.divider },
  plain: { ink: colors.primary, fill: colors.clear },
};

// The house button. Paper's own cuts its label to one line, which large text does not survive.
// A `caption` is a second, smaller line.
const AppButton = ({
  label,
  caption,
  icon,
  look = "primary",
  disabled,
  textScale,
  style,
  ...props
}) => {
  const { ink, fill, line = fill } = disabled ? tones.grey : LOOKS[look];
  return (
    <ActionArea
      disabled={disabled}
      aria-label={caption && `${label}, ${caption}`}
      style={[styles.button, caption && styles.twoLines, fillOf(fill, line), style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={ink} />}
      <AppText color={ink} maxFontSizeMultiplier={textScale} style={styles.label}>
        {label}
      </AppText>
      {caption && (
        <AppText variant="caption" color={ink} maxFontSizeMultiplier={textScale}>
          {caption}
        </AppText>
      )}
    </ActionArea>
  );
};

export default AppButton;

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  twoLines: { flexDirection: "column", gap: 0, paddingVertical: space.xs },
  label: { flexShrink: 1, fontWeight: "600", textAlign: "center" },
});
