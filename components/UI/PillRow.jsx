import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";

// Pills that wrap. Their own tap targets supply the space between lines.
const PillRow = (props) => <View style={styles.row} {...props} />;

export default PillRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
