import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { radius, space } from "../../../constants/tokens";
import AppText from "../../UI/AppText";
import Tappable from "../../UI/Tappable";
import BlockingSwitch from "./BlockingSwitch";
import RowDescription from "./RowDescription";
import Sign from "./Sign";

// One item of the preview: keep it or drop it, and make it a blocker or not.
// A line that was taken in goes back to where it was, instead of being dropped.
const PasteRow = ({ at, title, description, indent, steps, taken, dropped, blocking, onMark }) => (
  <View style={{ paddingLeft: indent * space.lg }}>
    <View style={styles.line}>
      <Tappable
        role="checkbox"
        aria-checked={!dropped}
        aria-label={title}
        onPress={() => onMark([at], taken ? { taken: false } : { dropped: !dropped })}
        style={[layout.row, styles.keep]}
      >
        <Sign plus={dropped} />
        <AppText
          variant="secondary"
          muted={dropped}
          style={[layout.fill, dropped && styles.dropped]}
        >
          {title}
        </AppText>
      </Tappable>
      {!dropped && (
        <BlockingSwitch
          subject={title}
          on={blocking}
          onToggle={() => onMark([at], { blocking: !blocking })}
        />
      )}
    </View>
    {description && !dropped && (
      <RowDescription
        subject={title}
        text={description}
        onSplit={steps.length > 0 ? () => onMark(steps, { taken: true }) : null}
      />
    )}
  </View>
);

export default PasteRow;

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  keep: {
    flex: 1,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  dropped: { textDecorationLine: "line-through" },
});
