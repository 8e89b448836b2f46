import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useBackButton } from "../../hooks/useBackButton";
import { useWords } from "../../hooks/useWords";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import OverlayTitle from "../UI/overlay/OverlayTitle";

const stay = () => {};

// Covers the app while all of its data is read or rewritten. `label` is a key of the locales.
const ProgressCover = ({ label, percent }) => {
  const t = useWords();
  useBackButton(stay);
  return (
    <View role="dialog" aria-modal aria-label={t(label)} style={layout.page}>
      <View style={[layout.column, styles.cover]}>
        <Card>
          <View style={[layout.wrap, styles.line]}>
            <OverlayTitle>{t(label)}</OverlayTitle>
            <AppText variant="label" muted>{`${percent}%`}</AppText>
          </View>
          {/* In a browser, Paper's bar takes all the height of its parent. */}
          <View>
            <ProgressBar aria-label={t(label)} progress={percent / 100} />
          </View>
          <AppText variant="secondary" muted>
            {t("startup.safeToStop")}
          </AppText>
        </Card>
      </View>
    </View>
  );
};

export default ProgressCover;

const styles = StyleSheet.create({
  cover: { justifyContent: "center", padding: space.xl },
  line: { justifyContent: "space-between" },
});
