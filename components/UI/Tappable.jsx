import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { TAP_TARGET } from "../../constants/tokens";

// A thumb-sized area that shows its press. Every tap counts; for actions see ActionArea.
const Tappable = ({ role = "button", style, children, ...props }) => (
  <TouchableRipple borderless role={role} style={[styles.target, style]} {...props}>
    <>{children}</>
  </TouchableRipple>
);

export default Tappable;

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
});
