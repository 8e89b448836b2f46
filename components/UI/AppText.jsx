import { Text } from "react-native";
import { colors, type } from "../../constants/tokens";

// Text in one of the house sizes.
const AppText = ({ variant = "body", muted, color, style, ...props }) => (
  <Text
    style={[type[variant], { color: color ?? (muted ? colors.muted : colors.text) }, style]}
    {...props}
  />
);

export default AppText;
