import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useBackButton } from "../../hooks/useBackButton";
import { useWords } from "../../hooks/useWords";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import OverlayTitle from "../UI/overlay/OverlayTitle";
import ProgressBar from "../UI/ProgressBar";

const stay = () => {};

// Covers the app while all of its data is read or rewritten. `label` is a key of the locales.
const ProgressCover = ({ label, percent }) => {
  const t = useWords();
  useBackButton(stay);
  return (
    <View role="dialog" aria-modal aria-label={t(label)} style={[layout.page, styles.cover]}>
      <Card>
        <View style={[layout.wrap, styles.line]}>
          <OverlayTitle>{t(label)}</OverlayTitle>
          <AppText variant="label" muted>{`${percent}%`}</AppText>
        </View>
        <ProgressBar label={t(label)} value={percent} max={100} />
        <AppText variant="secondary" muted>
          {t("startup.safeToStop")}
        </AppText>
      </Card>
    </View>
  );
};

export default ProgressCover;

const styles = StyleSheet.create({
  cover: { justifyContent: "center", padding: space.xl },
  line: { justifyContent: "space-between" },
});
