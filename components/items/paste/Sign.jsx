import { StyleSheet, View } from "react-native";
import { colors } from "../../../constants/tokens";

// The round minus that drops a row, or the plus that takes one in. A tick would read as "done".
const Sign = ({ plus }) => (
  <View style={[styles.disc, plus && styles.plusDisc]}>
    <View style={[styles.bar, plus && styles.plusBar]} />
    {plus && <View style={[styles.plusBar, styles.upright]} />}
  </View>
);

export default Sign;

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.divider,
  },
  bar: { width: 10, height: 2, backgroundColor: colors.muted },
  plusDisc: { backgroundColor: colors.primaryTint },
  plusBar: { backgroundColor: colors.primary },
  upright: { position: "absolute", width: 2, height: 10 },
});
