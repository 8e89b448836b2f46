import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { BAR_TEXT_SCALE, space } from "../../constants/tokens";
import AppText from "../UI/AppText";

const TEXT = {
  variant: "caption",
  muted: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_TEXT_SCALE,
};

// The service and the version on one line. A long service name gives way to the version.
const ReleaseReference = ({ serviceName, version }) => (
  <View style={styles.line}>
    <AppText {...TEXT} style={layout.shrink}>
      {serviceName}
    </AppText>
    {version && <AppText {...TEXT} style={styles.version}>{`· ${version}`}</AppText>}
  </View>
);

export default ReleaseReference;

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: space.xs },
  version: { flexShrink: 0, maxWidth: "60%" },
});
