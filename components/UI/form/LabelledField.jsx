import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { colors, space } from "../../../constants/tokens";
import AppText from "../AppText";

// A field's label above it, and its error or hint under it.
const LabelledField = ({ label, aside, hint, error, children }) => (
  <View style={styles.field}>
    <View style={layout.wrap}>
      <AppText variant="label" style={layout.shrink}>
        {label}
      </AppText>
      {aside && (
        <AppText variant="caption" muted>
          {aside}
        </AppText>
      )}
    </View>
    {children}
    {error ? (
      <AppText variant="secondary" color={colors.error} role="alert" aria-live="polite">
        {error}
      </AppText>
    ) : (
      hint && (
        <AppText variant="caption" muted>
          {hint}
        </AppText>
      )
    )}
  </View>
);

export default LabelledField;

const styles = StyleSheet.create({ field: { gap: space.xs } });
