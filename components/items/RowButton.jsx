import { StyleSheet } from "react-native";
import { More } from "../../constants/icons";
import ActionArea from "../UI/ActionArea";
import Icon from "../UI/Icon";

// The button at the end of a row, as tall as the row.
const RowButton = ({ label, icon = More, onPress }) => (
  <ActionArea aria-label={label} onPress={onPress} style={styles.button}>
    <Icon icon={icon} />
  </ActionArea>
);

export default RowButton;

const styles = StyleSheet.create({
  button: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
