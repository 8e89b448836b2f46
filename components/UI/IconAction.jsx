import { StyleSheet } from "react-native";
import { TAP_TARGET } from "../../constants/tokens";
import ActionArea from "./ActionArea";
import Icon from "./Icon";

// A button that is only an icon, named by its label.
const IconAction = ({ icon, label, color, onPress }) => (
  <ActionArea aria-label={label} onPress={onPress} style={styles.button}>
    <Icon icon={icon} size={22} color={color} />
  </ActionArea>
);

export default IconAction;

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: TAP_TARGET / 2 },
});
