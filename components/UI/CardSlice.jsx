import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constants/tokens";

// One row of a card that a list draws row by row. The first `opens` it, and the last `closes` it.
const CardSlice = ({ opens, closes, style, children }) => (
  <View style={[styles.slice, opens && styles.opens, closes && styles.closes, style]}>
    {children}
  </View>
);

export default CardSlice;

const styles = StyleSheet.create({
  slice: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.card,
    borderTopColor: colors.faintLine,
    borderTopWidth: 1,
  },
  opens: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  closes: {
    marginBottom: space.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
