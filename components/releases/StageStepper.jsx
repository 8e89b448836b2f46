import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Check } from "../../constants/icons";
import { BAR_TEXT_SCALE, colors, space } from "../../constants/tokens";
import { hasPassed } from "../../rules/stages";
import { STAGES } from "../../rules/values";
import AppText from "../UI/AppText";
import Icon from "../UI/Icon";

// The five stages. One that a release skipped on its way to complete stays empty.
const StageStepper = ({ release }) => {
  const { t } = useTranslation();
  const place = STAGES.indexOf(release.stage);
  const label = t("release.stageOf", { step: place + 1, stage: t(`stage.${release.stage}`) });
  const link = (to) => (
    <View
      style={[styles.link, to <= place && styles.filled, !(to > 0 && to in STAGES) && styles.end]}
    />
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {STAGES.map((stage, index) => {
        const current = index === place;
        const ticked = hasPassed(release, stage) || (current && stage === "complete");
        return (
          <View key={stage} style={styles.step}>
            <View style={styles.rail}>
              {link(index)}
              <View style={[styles.dot, current && styles.ringed, ticked && styles.filled]}>
                {ticked && <Icon icon={Check} size={11} strokeWidth={4} color={colors.card} />}
              </View>
              {link(index + 1)}
            </View>
            <AppText
              variant="caption"
              muted
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={[styles.name, current && styles.current]}
            >
              {t(`stage.${stage}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

export default memo(StageStepper, (before, after) => before.release.stage === after.release.stage);

const styles = StyleSheet.create({
  steps: { flexDirection: "row", flexWrap: "wrap" },
  step: { flexGrow: 1, gap: 2 },
  rail: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1, height: 2, backgroundColor: colors.divider },
  end: { backgroundColor: colors.clear },
  dot: {
    alignItems: "center",
    justifyContent: "center",
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  ringed: { borderColor: colors.primary, borderWidth: 5 },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  name: { paddingHorizontal: space.xs / 2, textAlign: "center" },
  current: { color: colors.primary, fontWeight: "700" },
});
