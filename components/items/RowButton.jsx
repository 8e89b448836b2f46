import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/tokens";
import ActionArea from "../UI/ActionArea";

// The button at the end of a row. Without children it shows three dots, drawn as one view
// because a list of icons is slow to draw.
const RowButton = ({ label, onPress, children }) => (
  <ActionArea aria-label={label} onPress={onPress} style={styles.button}>
    {children ?? <View style={styles.dots} />}
  </ActionArea>
);

export default RowButton;

const styles = StyleSheet.create({
  button: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  dots: {
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.muted,
    boxShadow: `0 -6px 0 ${colors.muted}, 0 6px 0 ${colors.muted}`,
  },
});
