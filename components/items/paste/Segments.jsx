import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../constants/tokens";
import AppText from "../../UI/AppText";
import Tappable from "../../UI/Tappable";

// A few choices on one track. Each is taller to the touch than it is drawn.
const Segments = ({ label, segments }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    <View style={styles.track} />
    {segments.map(({ label: text, name, selected, onPress }) => (
      <Tappable
        key={text}
        role="radio"
        aria-label={name}
        aria-checked={selected}
        onPress={onPress}
        style={styles.target}
      >
        <AppText
          variant="chip"
          color={selected ? colors.card : colors.muted}
          style={[styles.segment, selected && styles.selected]}
        >
          {text}
        </AppText>
      </Tappable>
    ))}
  </View>
);

export default Segments;

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%", paddingHorizontal: 2 },
  track: {
    position: "absolute",
    top: space.sm,
    bottom: space.sm,
    left: 0,
    right: 0,
    borderRadius: radius.tile + 2,
    backgroundColor: colors.page,
  },
  target: { justifyContent: "center", borderRadius: radius.tile },
  segment: {
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: radius.tile,
    overflow: "hidden",
    textAlign: "center",
  },
  selected: { backgroundColor: colors.primary },
});
