import { useEffect } from "react";
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { AlertCircle, CheckCircle } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space } from "../../../constants/tokens";
import AppText from "../AppText";
import Icon from "../Icon";

// The library's own layout cuts a message to one line.
const Message = ({ type, text1, isVisible, hide }) => {
  useEffect(() => {
    // iOS has no live regions.
    if (isVisible && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  if (!isVisible) return null;
  const failed = type === "error";
  const content = (
    <View
      role="alert"
      aria-live="polite"
      style={[layout.row, styles.toast, failed && styles.error]}
    >
      <Icon icon={failed ? AlertCircle : CheckCircle} color={colors.card} />
      <AppText variant="label" color={colors.card} style={layout.shrink}>
        {text1}
      </AppText>
    </View>
  );
  if (!failed) return <View style={[styles.frame, styles.untouchable]}>{content}</View>;
  return (
    <Pressable role="button" aria-label={text1} onPress={() => hide()} style={styles.frame}>
      {content}
    </Pressable>
  );
};

const render = (props) => <Message {...props} />;
const ABOVE_BARS = 80;
const UNDER_BACK_BUTTON = 72;
const CONFIG = { success: render, error: render };

// Shows toasts above everything else. An error stays until the next tap, or long enough to be read.
const ToastHost = () => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast config={CONFIG} topOffset={top + UNDER_BACK_BUTTON} bottomOffset={bottom + ABOVE_BARS} />
  );
};

export default ToastHost;

const styles = StyleSheet.create({
  frame: { maxWidth: "92%" },
  untouchable: { pointerEvents: "none" },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
});
