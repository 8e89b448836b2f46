import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space } from "../../constants/tokens";
import ActionArea from "./ActionArea";

// A white rounded card. With `onPress`, all of it is one button.
const Card = ({ onPress, style, children }) => {
  if (!onPress) return <View style={[styles.card, styles.inside, style]}>{children}</View>;
  return (
    <View style={styles.card}>
      <ActionArea onPress={onPress} style={[styles.inside, style]}>
        {children}
      </ActionArea>
    </View>
  );
};

export default Card;

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadow },
  inside: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
});
