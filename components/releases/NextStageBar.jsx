import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ArrowRight } from "../../constants/icons";
import { BAR_TEXT_SCALE } from "../../constants/tokens";
import { advanceObstacle } from "../../rules/stages";
import AppButton from "../UI/AppButton";
import AppText from "../UI/AppText";
import Footer from "../UI/page/Footer";
import { useReleaseAction } from "./useReleaseAction";

// "Next stage", beside what it will do or why it cannot.
const NextStageBar = ({ record, onEntered }) => {
  const { t } = useTranslation();
  const { id, stage } = record.release;
  const perform = useReleaseAction(id);
  const obstacle = advanceObstacle(record);
  const hint = t(obstacle ? `refusal.${obstacle}` : `next.${stage}`);

  const advance = async () => {
    const saved = await perform({ type: "advance", from: stage });
    if (saved) onEntered(saved.release.stage);
  };
  return (
    <Footer>
      <AppText variant="secondary" muted maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.hint}>
        {hint}
      </AppText>
      <AppButton
        icon={ArrowRight}
        label={t("next.label")}
        accessibilityHint={hint}
        textScale={BAR_TEXT_SCALE}
        disabled={!!obstacle}
        onPress={advance}
      />
    </Footer>
  );
};

export default NextStageBar;

const styles = StyleSheet.create({ hint: { flexBasis: 100, flexGrow: 1 } });
