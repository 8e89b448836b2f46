import { StyleSheet, View } from "react-native";
import { Sort } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { LEVELS, PHASES } from "../../../rules/values";
import AppText from "../../UI/AppText";
import Icon from "../../UI/Icon";
import Section from "../../UI/Section";
import Tappable from "../../UI/Tappable";
import Segments from "./Segments";

// A section's name, with its phase and level, or the choice to skip it.
const SectionHead = ({
  at,
  name,
  phase,
  level,
  skipped,
  forFailure,
  kept,
  total,
  fixedPhase,
  onMark,
}) => {
  const t = useWords();
  const subject = name ?? t("paste.noSection");
  const segment = (label, choice, selected, change) => ({
    label,
    name: t("paste.choiceFor", { choice, subject }),
    selected,
    onPress: () => onMark([at], { skipped: false, ...change }),
  });
  const ways = fixedPhase
    ? [segment(t("paste.keep"), t("paste.keep"), !skipped)]
    : PHASES.map((one) =>
        segment(t(`paste.${one}`), t(`phase.${one}`), !skipped && one === phase, { phase: one }),
      );
  const skip = segment(t("paste.skip"), t("paste.skip"), skipped, { skipped: true });
  const nextLevel = LEVELS[(LEVELS.indexOf(level) + 1) % LEVELS.length];

  return (
    <View style={styles.head}>
      <Section title={subject} aside={kept === total ? total : `${kept}/${total}`} />
      {forFailure && !skipped && (
        <AppText variant="caption" muted>
          {t("paste.forFailure")}
        </AppText>
      )}
      <View style={[layout.wrap, styles.choices]}>
        <Segments label={subject} segments={[...ways, skip]} />
        {!skipped && (
          <Tappable
            aria-label={t("paste.levelFor", { choice: t(`level.${level}`), subject })}
            onPress={() => onMark([at], { level: nextLevel })}
            style={styles.level}
          >
            <AppText variant="chip" color={colors.primary} style={layout.shrink}>
              {t(`level.${level}`)}
            </AppText>
            <Icon icon={Sort} size={14} color={colors.primary} />
          </Tappable>
        )}
      </View>
    </View>
  );
};

export default SectionHead;

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  choices: { justifyContent: "space-between", gap: 0 },
  level: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    maxWidth: "100%",
    borderRadius: radius.chip,
  },
});
