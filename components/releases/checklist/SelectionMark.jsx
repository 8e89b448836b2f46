import { StyleSheet, View } from "react-native";
import { colors } from "../../../constants/tokens";

// Shows what is selected: a dot in a ring, since a tick would read as done.
const SelectionMark = ({ checked }) => (
  <View style={[styles.ring, checked && styles.chosen]}>
    {checked && <View style={[styles.dot, checked === "mixed" && styles.dash]} />}
  </View>
);

export default SelectionMark;

const styles = StyleSheet.create({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.primary },
  dash: { height: 3 },
});
