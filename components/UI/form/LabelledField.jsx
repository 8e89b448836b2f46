import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { colors, space } from "../../../constants/tokens";
import { useReveal } from "../../../hooks/useReveal";
import AppText from "../AppText";

// A field's label above it, and its error or hint under it.
// The first faulty field of a form gets a `focusRequest`, and scrolls into view.
const LabelledField = ({ label, aside, hint, error, focusRequest, children }) => {
  const view = useRef(null);
  const reveal = useReveal();
  const showError = useEffectEvent(() => error && reveal?.(view.current));
  useEffect(() => {
    if (focusRequest) showError();
  }, [focusRequest]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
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
};

export default LabelledField;

const styles = StyleSheet.create({ field: { gap: space.xs } });
