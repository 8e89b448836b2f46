import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../../constants/tokens";

const SHOWN_MS = 2500;

// Outlines the row that it stands in, for a moment.
const Spotlight = ({ onSeen }) => {
  useEffect(() => {
    const timer = setTimeout(onSeen, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [onSeen]);
  return <View testID="spotlight" style={[StyleSheet.absoluteFill, styles.outline]} />;
};

export default Spotlight;

const styles = StyleSheet.create({
  outline: {
    pointerEvents: "none",
    borderColor: colors.primary,
    borderRadius: radius.tile,
    borderWidth: 2,
  },
});
