import { StyleSheet, View } from "react-native";
import { Sort } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { LEVELS, PHASES } from "../../../rules/values";
import AppText from "../../UI/AppText";
import Pill from "../../UI/Pill";
import TextAction from "./TextAction";

const WAYS = {
  pre: { name: "phase.pre", change: { skipped: false, phase: "pre" } },
  post: { name: "phase.post", change: { skipped: false, phase: "post" } },
  keep: { name: "paste.keep", change: { skipped: false } },
  skip: { name: "paste.skip", change: { skipped: true } },
};

// A section's name, with its phase and level, or the choice to skip it.
const SectionHead = ({ fixedPhase, onMark, onPostFrom, ...section }) => {
  const { at, name, phase, level, skipped, forFailure } = section;
  const t = useWords();
  const subject = name ?? t("paste.noSection");
  const ways = [...(fixedPhase ? ["keep"] : PHASES), "skip"];
  const chosenWay = skipped ? "skip" : fixedPhase ? "keep" : phase;
  const nextLevel = LEVELS[(LEVELS.indexOf(level) + 1) % LEVELS.length];
  const choose = (change) => onMark([at], { ...change, onward: true });

  return (
    <View style={styles.head}>
      <View style={layout.row}>
        <AppText
          variant="title"
          role="heading"
          aria-level={2}
          muted={skipped}
          style={[layout.fill, styles.name]}
        >
          {subject}
        </AppText>
        {!skipped && (
          <Pill
            compact
            icon={Sort}
            label={t(`level.${level}`)}
            aria-label={t("paste.levelFor", { choice: t(`level.${level}`), subject })}
            onPress={() => choose({ level: nextLevel })}
          />
        )}
      </View>
      {forFailure && (
        <AppText variant="caption" muted>
          {t("paste.forFailure")}
        </AppText>
      )}
      <View style={[layout.wrap, styles.choices]}>
        <View role="radiogroup" aria-label={subject} style={[layout.wrap, styles.ways]}>
          {ways.map((way) => (
            <Pill
              key={way}
              compact
              label={t(`paste.${way}`)}
              aria-label={t("paste.choiceFor", { choice: t(WAYS[way].name), subject })}
              selected={way === chosenWay}
              onPress={() => choose(WAYS[way].change)}
            />
          ))}
        </View>
        {onPostFrom && (
          <TextAction
            label={t("paste.postFromHere")}
            subject={subject}
            onPress={() => onPostFrom(at)}
          />
        )}
      </View>
    </View>
  );
};

export default SectionHead;

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md },
  name: { paddingVertical: space.md },
  choices: { justifyContent: "space-between", gap: 0 },
  ways: { flexShrink: 1, rowGap: 0, columnGap: space.xs },
});
