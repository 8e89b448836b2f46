import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { colors, radius, space, tones } from "../../constants/tokens";
import ActionArea from "./ActionArea";
import AppText from "./AppText";
import Icon from "./Icon";

// One choice of a menu: an icon on a tile, and a label.
const MenuRow = ({ icon, label, danger, ...props }) => {
  const { ink, fill } = danger ? tones.red : { ink: colors.primary, fill: colors.primaryTint };
  return (
    <ActionArea style={styles.row} {...props}>
      <View style={[styles.tile, { backgroundColor: fill }]}>
        <Icon icon={icon} color={ink} />
      </View>
      <AppText color={danger ? ink : undefined} muted={props.disabled} style={layout.fill}>
        {label}
      </AppText>
    </ActionArea>
  );
};

export default MenuRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  tile: { padding: space.sm, borderRadius: radius.tile },
});
