import { StyleSheet, View } from "react-native";
import { colors } from "../../../constants/tokens";

// The round minus that drops a row, or the plus that takes one in. A tick would read as "done".
// Its strokes are plain views, since a list of icons is slow to draw.
const Sign = ({ plus }) => (
  <View style={[styles.disc, plus && styles.plusDisc]}>
    <View style={[styles.stroke, plus && styles.plusStroke]} />
    {plus && <View style={[styles.stroke, styles.plusStroke, styles.upright]} />}
  </View>
);

export default Sign;

const styles = StyleSheet.create({
  disc: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.divider },
  plusDisc: { backgroundColor: colors.primaryTint },
  stroke: {
    position: "absolute",
    top: 10,
    left: 6,
    width: 10,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.muted,
  },
  plusStroke: { backgroundColor: colors.primary },
  upright: { transform: "rotate(90deg)" },
});
