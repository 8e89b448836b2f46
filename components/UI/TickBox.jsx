import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/tokens";

// The picture of a checkbox. `checked` is true, false or "mixed".
// Its marks are plain views, since a list of icons is slow to draw.
const TickBox = ({ checked }) => (
  <View
    style={[styles.box, checked === true && styles.ticked, checked === "mixed" && styles.mixed]}
  >
    {checked && <View style={checked === true ? styles.tick : styles.dash} />}
  </View>
);

export default TickBox;

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.border,
  },
  ticked: { backgroundColor: colors.primary, borderColor: colors.primary },
  mixed: { backgroundColor: colors.border },
  tick: {
    width: 7,
    height: 12,
    marginTop: -3,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.card,
    transform: "rotate(45deg)",
  },
  dash: { width: 10, height: 2, backgroundColor: colors.card },
});
