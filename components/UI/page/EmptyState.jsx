import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../constants/tokens";
import AppButton from "../AppButton";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";

// Says why there is nothing to show, and what to do next.
const EmptyState = ({ icon, title, text, action }) => (
  <Card style={styles.card}>
    <View style={styles.disc}>
      <Icon icon={icon} size={28} color={colors.primary} />
    </View>
    <AppText variant="heading" role="heading" aria-level={2} style={styles.centred}>
      {title}
    </AppText>
    <AppText variant="secondary" muted style={styles.centred}>
      {text}
    </AppText>
    {action && <AppButton {...action} style={styles.action} />}
  </Card>
);

export default EmptyState;

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: 32, paddingHorizontal: space.xl },
  disc: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: 30,
    backgroundColor: colors.primaryTint,
  },
  centred: { maxWidth: "100%", textAlign: "center" },
  action: { marginTop: space.lg },
});
