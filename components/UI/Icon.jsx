import { View } from "react-native";
import { colors } from "../../constants/tokens";

// A decorative icon that keeps its size beside text that wraps.
const Icon = ({ icon: Drawing, size = 20, color = colors.muted, ...drawing }) => (
  <View aria-hidden>
    <Drawing size={size} color={color} {...drawing} />
  </View>
);

export default Icon;
