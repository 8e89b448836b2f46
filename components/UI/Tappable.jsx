import { memo } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import { colors, TAP_TARGET } from "../../constants/tokens";

const RIPPLE = Platform.select({ android: { color: colors.ripple, foreground: true } });

// A thumb-sized area that shows its press. Every tap counts; for actions see ActionArea.
const Tappable = ({ role = "button", style, ...props }) => (
  <Pressable
    // VoiceOver has no trait for a tab, and would not call it a control.
    role={role === "tab" && Platform.OS === "ios" ? "button" : role}
    android_ripple={RIPPLE}
    style={({ pressed }) => [styles.target, style, pressed && !RIPPLE && styles.pressed]}
    {...props}
  />
);

export default memo(Tappable);

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET, overflow: "hidden" },
  pressed: { opacity: 0.55 },
});
