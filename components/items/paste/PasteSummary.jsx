import { useDeferredValue } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Warning } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { resultOfPaste } from "../../../util/paste";
import AppText from "../../UI/AppText";
import Pill from "../../UI/Pill";

// How many items a paste will add, and how many lines it will not, which leads to them.
const PasteSummary = ({ typed, onShowLeftOut }) => {
  const t = useWords();
  const { sections, items, leftOutCount } = resultOfPaste(useDeferredValue(typed));
  if (sections.length + leftOutCount === 0) return null;

  const showLeftOut = () => {
    Keyboard.dismiss();
    onShowLeftOut();
  };
  return (
    <View style={[layout.wrap, styles.line]}>
      <AppText variant="label" aria-live="polite" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {t("common.items", { count: items.length })}
      </AppText>
      {leftOutCount > 0 && (
        <Pill
          compact
          icon={Warning}
          label={t("paste.leftOutCount", { count: leftOutCount })}
          onPress={showLeftOut}
        />
      )}
    </View>
  );
};

export default PasteSummary;

const styles = StyleSheet.create({
  line: {
    alignContent: "center",
    justifyContent: "space-between",
    width: "100%",
    minHeight: 40,
    marginVertical: -space.sm,
  },
});
