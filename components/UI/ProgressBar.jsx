import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/tokens";

// A thin progress bar.
const ProgressBar = ({ label, value, max, color = colors.primary }) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={max}
    aria-valuenow={value}
    style={styles.track}
  >
    <View style={[styles.bar, { width: `${(100 * value) / max}%`, backgroundColor: color }]} />
  </View>
);

export default ProgressBar;

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.divider },
  bar: { height: 6, borderRadius: 3 },
});
