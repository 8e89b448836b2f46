import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../../constants/layout";
import { colors, space } from "../../../constants/tokens";

// A white bar of actions that clears the home indicator.
const Footer = ({ children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.wrap, styles.bar, { paddingBottom: bottom + space.sm }]}>{children}</View>
  );
};

export default Footer;

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
