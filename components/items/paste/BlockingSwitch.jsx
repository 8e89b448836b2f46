import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, radius, space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Tappable from "../../UI/Tappable";

// A small switch that is red only when it is on. The system's is too wide for so dense a list.
const BlockingSwitch = ({ subject, on, onToggle }) => {
  const t = useWords();
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={t("paste.choiceFor", { choice: t("field.blocking"), subject })}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
      <AppText
        variant="caption"
        color={on ? tones.red.ink : colors.muted}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {t("field.blocking")}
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
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingTop: space.xs,
    borderRadius: radius.card,
  },
  track: { width: 30, padding: 3, borderRadius: 9, borderWidth: 1, borderColor: colors.border },
  trackOn: { alignItems: "flex-end", backgroundColor: tones.red.ink, borderColor: tones.red.ink },
  thumb: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.border },
  thumbOn: { backgroundColor: colors.card },
});
