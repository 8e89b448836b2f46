import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import AppText from "./AppText";
import ShowMore from "./ShowMore";

const bullet = (line, index) => (
  <View key={index} style={styles.line}>
    <AppText variant="secondary" aria-hidden>
      •
    </AppText>
    <AppText variant="secondary" style={layout.fill}>
      {line}
    </AppText>
  </View>
);

// Short lines of text, as a list. A long one shows its first few.
const BulletList = ({ lines, atFirst }) =>
  lines.length > 0 && (
    <View style={styles.list}>
      <ShowMore rows={lines} atFirst={atFirst}>
        {(rows) => rows.map(bullet)}
      </ShowMore>
    </View>
  );

export default BulletList;

const styles = StyleSheet.create({
  list: { gap: space.xs },
  line: { flexDirection: "row", gap: space.sm },
});
