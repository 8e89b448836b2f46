import { StyleSheet, View } from "react-native";
import { Blocker, Description } from "../../constants/icons";
import { toneOf, tones } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { briefTime } from "../../util/time";
import { dotted } from "../../util/wording/values";
import AppText from "../UI/AppText";
import Badge from "../UI/Badge";
import Icon from "../UI/Icon";

// An item's title, followed by its level and flags, and by when it was done and its note.
// A settled item recedes. `whole` shows all of a long note.
const ItemText = ({ item, name, today, whole }) => {
  const t = useWords();
  const { status, level, note } = item;
  const settled = status === "done" || status === "na";
  const doneAt = status === "done" && item.doneAt && briefTime(t, item.doneAt, today);
  const evidence = dotted(status === "na" && t("status.na"), doneAt, note);
  return (
    <View style={styles.flow}>
      <AppText variant="item" muted={settled} style={styles.part}>
        {name ?? item.title}
      </AppText>
      <Badge small label={t(`level.${level}`)} tone={settled ? "grey" : toneOf.level[level]} />
      {item.blocking && (
        <Icon
          icon={Blocker}
          size={18}
          strokeWidth={2.5}
          color={tones[settled ? "grey" : "red"].ink}
        />
      )}
      {!!item.description && <Icon icon={Description} size={14} />}
      {!!evidence && (
        <AppText
          variant="caption"
          muted
          numberOfLines={note && !whole ? 3 : undefined}
          style={note ? styles.note : styles.part}
        >
          {evidence}
        </AppText>
      )}
    </View>
  );
};

export default ItemText;

const styles = StyleSheet.create({
  flow: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: 2,
  },
  part: { maxWidth: "100%" },
  note: { width: "100%" },
});
