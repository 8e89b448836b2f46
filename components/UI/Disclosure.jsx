import { StyleSheet } from "react-native";
import { ChevronDown, ChevronUp } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { colors, radius } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

// The line that opens or closes a part of the screen. While closed, it can show a `preview`.
const Disclosure = ({ label, preview, open, onToggle }) => (
  <Tappable
    aria-label={label}
    accessibilityHint={preview}
    aria-expanded={open}
    onPress={onToggle}
    style={[layout.row, styles.line]}
  >
    <AppText variant="label" color={colors.onPrimaryTint} style={!preview && layout.shrink}>
      {label}
    </AppText>
    <AppText variant="secondary" muted numberOfLines={1} style={layout.fill}>
      {!open && preview}
    </AppText>
    <Icon icon={open ? ChevronUp : ChevronDown} color={colors.onPrimaryTint} />
  </Tappable>
);

export default Disclosure;

const styles = StyleSheet.create({ line: { borderRadius: radius.tile } });
