import { StyleSheet, View } from "react-native";
import { Check, Minus } from "../../constants/icons";
import { colors } from "../../constants/tokens";
import Icon from "./Icon";

// The picture of a checkbox. `checked` is true, false or "mixed".
const TickBox = ({ checked }) => (
  <View
    style={[styles.box, checked === true && styles.ticked, checked === "mixed" && styles.mixed]}
  >
    {checked && (
      <Icon icon={checked === true ? Check : Minus} size={16} strokeWidth={3} color={colors.card} />
    )}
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
});
