import { StyleSheet, View } from "react-native";
import { fillOf } from "../../constants/layout";
import { colors, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { stageProgress } from "../../rules/stages";
import { STAGES } from "../../rules/values";

const DOTS = {
  passed: fillOf(colors.primary, colors.primary),
  current: fillOf(colors.card, colors.primary),
  stopped: fillOf(tones.red.ink, tones.red.ink),
  unseen: fillOf(colors.card, colors.border),
};

const Step = ({ state, before, endTone }) => (
  <>
    {before && <View style={[styles.link, before === "passed" && DOTS.passed]} />}
    <View
      style={[
        styles.dot,
        state === "current" && styles.current,
        state === "stopped" && styles.stopped,
        state === "current" && endTone ? fillOf(endTone.ink, endTone.ink) : DOTS[state],
      ]}
    />
  </>
);

// The five stages. One that the release stopped in is a red square, one that it never saw stays
// empty, and the last takes the `tone` of its outcome.
const StageStepper = ({ release, outcome, tone }) => {
  const t = useWords();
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
      {progress.map((state, index) => (
        <Step
          key={index}
          state={state}
          before={progress[index - 1]}
          endTone={ended && tones[tone]}
        />
      ))}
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
