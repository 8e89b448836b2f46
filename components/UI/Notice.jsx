import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { radius, space, tones } from "../../constants/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

// A tinted panel that says how things stand.
const Notice = ({ tone, icon, title, large, children }) => {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      <View style={layout.row}>
        <Icon icon={icon} size={large ? 22 : 20} color={ink} />
        <AppText variant={large ? "heading" : "title"} color={ink} style={layout.fill}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
