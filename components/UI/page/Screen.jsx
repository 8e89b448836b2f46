import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Back } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { BAR_TEXT_SCALE, colors, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../AppText";
import IconAction from "../IconAction";

// A page under a white header that clears the status bar. Under an `overline`, the title has one line.
const Screen = ({ title, overline, large, onBack, action, underTitle, children }) => {
  const t = useWords();
  const { top } = useSafeAreaInsets();
  return (
    <View style={layout.page}>
      <View style={[styles.header, { paddingTop: top }]}>
        <View style={styles.bar}>
          {onBack && (
            <IconAction icon={Back} label={t("common.back")} color={colors.text} onPress={onBack} />
          )}
          <View style={[layout.fill, !onBack && styles.inset]}>
            {overline}
            <AppText
              variant={large ? "section" : "heading"}
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              numberOfLines={overline ? 1 : 2}
            >
              {title}
            </AppText>
          </View>
          {action && <IconAction color={colors.text} {...action} />}
        </View>
        {underTitle}
      </View>
      {children}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.card,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  bar: { flexDirection: "row", alignItems: "center", minHeight: 56, padding: space.xs },
  inset: { paddingLeft: space.md },
});
