import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { radius, space } from "../../../constants/tokens";
import AppText from "../AppText";
import Tappable from "../Tappable";
import TickBox from "../TickBox";

// A checkbox with a label and a line of explanation.
const CheckField = ({ label, hint, value, onChange, style }) => (
  <Tappable
    role="checkbox"
    aria-checked={value}
    aria-label={label}
    accessibilityHint={hint ?? undefined}
    onPress={() => onChange(!value)}
    style={[styles.row, style]}
  >
    <TickBox checked={value} />
    <View style={layout.fill}>
      <AppText>{label}</AppText>
      {hint && (
        <AppText variant="caption" muted>
          {hint}
        </AppText>
      )}
    </View>
  </Tappable>
);

export default CheckField;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, borderRadius: radius.tile },
});
