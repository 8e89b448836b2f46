import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { Plus } from "../../../constants/icons";
import { colors, radius, space } from "../../../constants/tokens";
import { useTap } from "../../../hooks/useTap";
import Icon from "../Icon";

const plus = ({ size, color }) => <Icon icon={Plus} size={size} color={color} />;

// The button that adds to a list.
const FloatingButton = ({ label, onPress }) => (
  <FAB
    icon={plus}
    color={colors.card}
    accessibilityLabel={label}
    onPress={useTap(onPress)}
    style={styles.fab}
  />
);

export default FloatingButton;

const styles = StyleSheet.create({
  fab: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.chip,
    backgroundColor: colors.primary,
  },
});
