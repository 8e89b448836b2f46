import { StyleSheet } from "react-native";
import { BAR_TEXT_SCALE, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { unmetBlockers } from "../../rules/gate";
import { deployObstacle, goObstacle, isDecisionDue, nextStep } from "../../rules/stages";
import AppButton from "../UI/AppButton";
import AppText from "../UI/AppText";
import Footer from "../UI/page/Footer";
import { useReleaseAction } from "./useReleaseAction";

// The one fixed action, beside what stands in its way: Record decision while one is due, and
// otherwise Next stage, which names its move. The Decision segment says the first itself, and its
// verdicts are the main buttons whenever a Go is due or possible.
const NextStageBar = ({ record, overDecision, formOpen, onDecide, onEntered }) => {
  const t = useWords();
  const { id, stage } = record.release;
  const perform = useReleaseAction(id);
  const count = unmetBlockers(record).length;
  const due = isDecisionDue(record);
  if (overDecision && due) return null;

  const advance = async () => {
    const saved = await perform({ type: "advance", from: stage });
    if (saved) onEntered(saved);
  };
  return (
    <Footer>
      {!overDecision && (count > 0 || due) && (
        <AppText
          variant={count > 0 ? "label" : "secondary"}
          muted
          color={count > 0 ? tones.red.ink : undefined}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.hint}
        >
          {count > 0
            ? t("concern.unmetBlocker", { count })
            : t(`refusal.${deployObstacle(record)}`)}
        </AppText>
      )}
      <AppButton
        label={t(due ? "decision.record" : "next.label")}
        caption={due ? undefined : t(`next.${nextStep(record)}`)}
        look={overDecision && formOpen && !goObstacle(record) ? "outlined" : "primary"}
        textScale={BAR_TEXT_SCALE}
        onPress={due ? onDecide : advance}
        style={styles.button}
      />
    </Footer>
  );
};

export default NextStageBar;

const styles = StyleSheet.create({
  hint: { flexBasis: 100, flexGrow: 3 },
  button: { flexGrow: 1, minWidth: "48%" },
});
