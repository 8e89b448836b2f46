import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { BAR_TEXT_SCALE, colors, radius, space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Tappable from "../../UI/Tappable";

// A switch over its label. The two take the tap together, since a switch is too low for a thumb.
const BlockingSwitch = ({ subject, on, onToggle }) => {
  const t = useWords();
  const label = t("field.blocking");
  const color = on ? tones.red.ink : colors.muted;
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={t("paste.choiceFor", { choice: label, subject })}
      onPress={onToggle}
      style={styles.target}
    >
      <View aria-hidden inert style={styles.picture}>
        <Switch value={on} color={color} />
      </View>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {label}
      </AppText>
    </Tappable>
  );
};

export default BlockingSwitch;

const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "35%",
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    borderRadius: radius.card,
  },
  picture: { pointerEvents: "none" },
});
