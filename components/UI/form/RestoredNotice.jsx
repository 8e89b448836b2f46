import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE, colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import ActionArea from "../ActionArea";
import AppText from "../AppText";

const TEXT = { color: colors.onPrimaryTint, maxFontSizeMultiplier: BAR_TEXT_SCALE };

// Says that a form opened with what was typed earlier, and offers to discard that.
const RestoredNotice = ({ form, style }) => {
  const t = useWords();
  if (!form.restored) return null;
  return (
    <View style={[layout.row, styles.notice, style]}>
      <AppText variant="secondary" role="status" style={layout.fill} {...TEXT}>
        {t("draft.restored")}
      </AppText>
      <ActionArea onPress={form.reset} style={styles.discard}>
        <AppText variant="label" {...TEXT}>
          {t("draft.discard")}
        </AppText>
      </ActionArea>
    </View>
  );
};

export default RestoredNotice;

const styles = StyleSheet.create({
  notice: { paddingLeft: space.lg, borderRadius: radius.tile, backgroundColor: colors.primaryTint },
  discard: { justifyContent: "center", maxWidth: "50%", paddingHorizontal: space.lg },
});
