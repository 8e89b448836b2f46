import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fillOf } from "../../constants/layout";
import { colors, tones } from "../../constants/tokens";
import { stageProgress } from "../../rules/stages";
import { STAGES } from "../../rules/values";

const DOTS = {
  passed: fillOf(colors.primary, colors.primary),
  current: fillOf(colors.card, colors.primary),
  stopped: fillOf(tones.red.ink, tones.red.ink),
  unseen: fillOf(colors.card, colors.border),
};

// The five stages. One that the release stopped in is a red square, one that it never saw stays
// empty, and the last takes the `tone` of its outcome.
const StageStepper = ({ release, outcome, tone }) => {
  const { t } = useTranslation();
  const { stage } = release;
  const progress = STAGES.map((one) => stageProgress(release, one));
  const place = t("release.stageOf", {
    step: STAGES.indexOf(stage) + 1,
    stage: t(`stage.${stage}`),
  });
  const ended = stage === "complete";
  return (
    <View
      accessible
      role="img"
      aria-label={ended ? `${place}, ${t(`outcome.${outcome}`)}` : place}
      style={styles.steps}
    >
      {progress.flatMap((state, index) => [
        index > 0 && (
          <View
            key={`to ${index}`}
            style={[styles.link, progress[index - 1] === "passed" && DOTS.passed]}
          />
        ),
        <View
          key={index}
          style={[
            styles.dot,
            state === "current" && styles.current,
            state === "stopped" && styles.stopped,
            state === "current" && ended ? fillOf(tones[tone].ink, tones[tone].ink) : DOTS[state],
          ]}
        />,
      ])}
    </View>
  );
};

export default StageStepper;

const styles = StyleSheet.create({
  steps: { flexDirection: "row", alignItems: "center", height: 24, marginRight: 2 },
  link: { width: 9, height: 2, backgroundColor: colors.divider },
  dot: { width: 10, height: 10, borderRadius: 8, borderWidth: 1.5 },
  current: { width: 16, height: 16, borderWidth: 4.5 },
  stopped: { borderRadius: 2 },
});
