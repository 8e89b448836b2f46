import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import { shorten } from "../../../rules/text";
import AppText from "../../UI/AppText";
import PillRow from "../../UI/PillRow";
import TextAction from "./TextAction";

const [SHORT_LINES, SHORT_LENGTH] = [4, 160];

// What will describe an item: its start, or all of it on request.
const RowDescription = ({ at, title, description, bullets, onMark, onPostFrom }) => {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const start = shorten(description.split("\n", SHORT_LINES).join("\n"), SHORT_LENGTH);
  const split = () => onMark(bullets, { taken: true });
  return (
    <View style={styles.panel}>
      <AppText variant="caption" muted style={styles.text}>
        {open ? description : start}
      </AppText>
      <PillRow>
        {start !== description && (
          <TextAction
            label={t(open ? "paste.showLess" : "paste.showAll")}
            subject={title}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
        {bullets && <TextAction label={t("paste.split")} subject={title} onPress={split} />}
        {onPostFrom && (
          <TextAction
            label={t("paste.postFromHere")}
            subject={title}
            onPress={() => onPostFrom(at)}
          />
        )}
      </PillRow>
    </View>
  );
};

export default RowDescription;

const styles = StyleSheet.create({
  panel: {
    marginLeft: 32,
    marginRight: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
  text: { paddingVertical: 6 },
});
