import { Platform, StyleSheet, View } from "react-native";
import { Grip } from "../../constants/icons";
import { colors, TAP_TARGET } from "../../constants/tokens";
import Icon from "../UI/Icon";

// The look of a drag handle. Screen readers reorder through the row's menu instead.
const DragGrip = () => (
  <View style={styles.grip}>
    <Icon icon={Grip} color={colors.border} />
  </View>
);

export default DragGrip;

const styles = StyleSheet.create({
  grip: {
    alignItems: "center",
    justifyContent: "center",
    width: 44,
    height: TAP_TARGET,
    ...Platform.select({ web: { cursor: "grab", touchAction: "none" } }),
  },
});
