import { StyleSheet } from "react-native";
import { ChevronDown, ChevronUp } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { colors, radius } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

// The line that opens or closes a part of the screen.
const Disclosure = ({ label, open, onToggle }) => (
  <Tappable aria-expanded={open} onPress={onToggle} style={[layout.row, styles.line]}>
    <AppText variant="label" color={colors.primary} style={layout.fill}>
      {label}
    </AppText>
    <Icon icon={open ? ChevronUp : ChevronDown} color={colors.primary} />
  </Tappable>
);

export default Disclosure;

const styles = StyleSheet.create({ line: { borderRadius: radius.tile } });
