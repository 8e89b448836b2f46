import { StyleSheet, View } from "react-native";
import { toneOf } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import AppText from "../UI/AppText";
import Badge from "../UI/Badge";
import { evidenceOf } from "./itemState";

// An item's title, level and blocking mark, and when it was done unless its note says that.
// A settled item recedes. A `step` of a deploy keeps room for the time, so that a tick moves nothing.
const ItemText = ({ item, name, today, step }) => {
  const t = useWords();
  const { status, level, phase = "pre" } = item;
  const settled = status === "done" || status === "na";
  const evidence = !item.note && evidenceOf(t, item, today);
  return (
    <View style={styles.flow}>
      <AppText variant="item" muted={settled} style={styles.part}>
        {name ?? item.title}
      </AppText>
      <Badge small label={t(`level.${level}`)} tone={toneOf.level[level]} />
      {item.blocking && (
        <Badge
          small
          strong={!settled}
          label={t(`item.blocking.${phase}`)}
          tone={settled ? "grey" : "red"}
        />
      )}
      {(!!evidence || step) && (
        <AppText variant="caption" muted style={[styles.part, step && styles.time]}>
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
  time: { minWidth: 60 },
});
