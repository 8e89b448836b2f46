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
const RowDescription = ({ subject, text, onSplit }) => {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const start = shorten(text.split("\n", SHORT_LINES).join("\n"), SHORT_LENGTH);
  const hasActions = start !== text || onSplit;
  return (
    <View style={[styles.panel, !hasActions && styles.closed]}>
      <AppText variant="caption" muted>
        {open ? text : start}
      </AppText>
      {hasActions && (
        <PillRow>
          {start !== text && (
            <TextAction
              label={open ? t("paste.showLess") : t("paste.showAll")}
              subject={subject}
              aria-expanded={open}
              onPress={() => setOpen(!open)}
            />
          )}
          {onSplit && <TextAction label={t("paste.split")} subject={subject} onPress={onSplit} />}
        </PillRow>
      )}
    </View>
  );
};

export default RowDescription;

const styles = StyleSheet.create({
  panel: {
    marginLeft: 34,
    marginRight: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    paddingTop: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
  closed: { paddingBottom: 6 },
});
