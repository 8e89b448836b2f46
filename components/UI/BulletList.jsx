import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import AppText from "./AppText";

// Short lines of text, as a list.
const BulletList = ({ lines }) => (
  <View style={styles.list}>
    {lines.map((line, index) => (
      <View key={index} style={styles.line}>
        <AppText variant="secondary" aria-hidden>
          •
        </AppText>
        <AppText variant="secondary" style={layout.fill}>
          {line}
        </AppText>
      </View>
    ))}
  </View>
);

export default BulletList;

const styles = StyleSheet.create({
  list: { gap: space.xs },
  line: { flexDirection: "row", gap: space.sm },
});
