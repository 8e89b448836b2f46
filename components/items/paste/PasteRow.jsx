import { StyleSheet, View } from "react-native";
import { MinusCircle, PlusCircle } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { colors, radius, space, tones } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import AppText from "../../UI/AppText";
import Icon from "../../UI/Icon";
import Tappable from "../../UI/Tappable";
import BlockingSwitch from "./BlockingSwitch";
import RowDescription from "./RowDescription";

// One item of the preview: keep it or drop it, and make it blocking or not.
const PasteRow = ({ onMark, onPostFrom, ...row }) => {
  const { at, title, phase, indent, taken, dropped, blocking } = row;
  const t = useWords();
  // A line that was taken in goes back to where it was, instead of being dropped.
  const toggle = () => onMark([at], taken ? { taken: false } : { dropped: !dropped });
  const toggleBlocking = () => onMark([at], { blocking: !blocking });
  return (
    <View style={{ paddingLeft: indent * space.lg }}>
      <View style={styles.line}>
        <Tappable
          role="checkbox"
          aria-checked={!dropped}
          aria-label={title}
          onPress={toggle}
          style={[layout.row, styles.keep]}
        >
          {dropped ? (
            <Icon icon={PlusCircle} color={colors.primary} />
          ) : (
            <Icon icon={MinusCircle} />
          )}
          <AppText variant="secondary" muted={dropped} style={[layout.fill, dropped && styles.cut]}>
            {title}
          </AppText>
        </Tappable>
        {!dropped && <BlockingSwitch subject={title} on={blocking} onToggle={toggleBlocking} />}
      </View>
      {!dropped && blocking && phase === "post" && (
        <AppText variant="caption" color={tones.orange.ink} aria-live="polite" style={styles.note}>
          {t("paste.willNotStopGo")}
        </AppText>
      )}
      {!dropped && row.description && (
        <RowDescription {...row} onMark={onMark} onPostFrom={onPostFrom} />
      )}
    </View>
  );
};

export default PasteRow;

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  keep: { flex: 1, paddingLeft: space.md, paddingVertical: space.sm, borderRadius: radius.card },
  cut: { textDecorationLine: "line-through" },
  note: { marginLeft: 40, marginRight: space.md, marginBottom: space.sm },
});
