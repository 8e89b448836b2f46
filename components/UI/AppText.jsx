import { StyleSheet, Text } from "react-native";
import { inkOf } from "../../constants/layout";
import { colors, type } from "../../constants/tokens";

const VARIANTS = StyleSheet.create(type);

// Text in one of the house sizes.
const AppText = ({ variant = "body", muted, color, style, ...props }) => (
  <Text
    style={[VARIANTS[variant], inkOf(color ?? (muted ? colors.muted : colors.text)), style]}
    {...props}
  />
);

export default AppText;
