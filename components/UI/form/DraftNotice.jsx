import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE, colors, radius, space } from "../../../constants/tokens";
import ActionArea from "../ActionArea";
import AppText from "../AppText";

const TEXT = { color: colors.onPrimaryTint, maxFontSizeMultiplier: BAR_TEXT_SCALE };

// A few `lines` about a draft, with the one thing that can be done about it.
const DraftNotice = ({ lines, label, onPress, style }) => (
  <View style={[layout.row, styles.notice, style]}>
    <View role="status" style={[layout.fill, styles.lines]}>
      {lines.map((line) => (
        <AppText key={line} variant="secondary" {...TEXT}>
          {line}
        </AppText>
      ))}
    </View>
    <ActionArea onPress={onPress} style={styles.action}>
      <AppText variant="label" {...TEXT}>
        {label}
      </AppText>
    </ActionArea>
  </View>
);

export default DraftNotice;

const styles = StyleSheet.create({
  notice: { paddingLeft: space.lg, borderRadius: radius.tile, backgroundColor: colors.primaryTint },
  lines: { paddingVertical: space.xs },
  action: { justifyContent: "center", maxWidth: "50%", paddingHorizontal: space.lg },
});
