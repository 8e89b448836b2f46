import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";

// Pills that wrap. Their own tap targets supply the space between lines.
const PillRow = ({ style, ...props }) => <View style={[styles.row, style]} {...props} />;

export default PillRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
