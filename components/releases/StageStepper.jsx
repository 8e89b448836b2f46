import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BAR_TEXT_SCALE, colors, space } from "../../constants/tokens";
import { hasPassed } from "../../rules/stages";
import { STAGES } from "../../rules/values";
import AppText from "../UI/AppText";

// The five stages. One that a release skipped on its way to complete stays grey.
const StageStepper = ({ release }) => {
  const { t } = useTranslation();
  const label = t("release.stageOf", {
    step: STAGES.indexOf(release.stage) + 1,
    stage: t(`stage.${release.stage}`),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {STAGES.map((stage) => {
        const current = stage === release.stage;
        return (
          <View
            key={stage}
            style={[styles.step, (current || hasPassed(release, stage)) && styles.reached]}
          >
            <AppText
              variant="caption"
              muted
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={current && styles.current}
            >
              {t(`stage.${stage}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

export default StageStepper;

const styles = StyleSheet.create({
  steps: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  step: {
    flexGrow: 1,
    alignItems: "center",
    paddingTop: space.xs,
    borderTopColor: colors.divider,
    borderTopWidth: 4,
  },
  reached: { borderTopColor: colors.primary },
  current: { color: colors.primary, fontWeight: "700" },
});
