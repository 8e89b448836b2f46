import { StyleSheet, View } from "react-native";
import { Minus, Plus } from "../../../constants/icons";
import { colors } from "../../../constants/tokens";
import Icon from "../../UI/Icon";

// The round minus that drops a row, or the plus that takes one in. A tick would read as "done".
const Sign = ({ plus }) => (
  <View style={[styles.disc, plus && styles.plusDisc]}>
    <Icon
      icon={plus ? Plus : Minus}
      size={14}
      strokeWidth={3}
      color={plus ? colors.primary : colors.muted}
    />
  </View>
);

export default Sign;

const styles = StyleSheet.create({
  disc: { padding: 4, borderRadius: 11, backgroundColor: colors.divider },
  plusDisc: { backgroundColor: colors.primaryTint },
});
