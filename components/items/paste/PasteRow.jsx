import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Blocker } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { space } from "../../../constants/tokens";
import { shorten } from "../../../rules/text";
import Card from "../../UI/Card";
import CheckField from "../../UI/form/CheckField";
import Pill from "../../UI/Pill";

const HINT_LENGTH = 100;
const SHARES_LINE_UP_TO = 40;

// One row of the paste preview: keep it or drop it, and make it a blocker or not.
const PasteRow = ({ row, mark: { dropped = false, blocking = false } = {}, onMark }) => {
  const { t } = useTranslation();
  return (
    <Card style={[layout.wrap, styles.card]}>
      <CheckField
        label={row.title}
        hint={row.description && shorten(row.description, HINT_LENGTH)}
        value={!dropped}
        onChange={(kept) => onMark(row.key, { dropped: !kept })}
        style={[styles.title, row.title.length > SHARES_LINE_UP_TO && styles.wide]}
      />
      {!dropped && (
        <Pill
          role="switch"
          aria-label={`${t("field.blocking")}: ${row.title}`}
          label={t("field.blocking")}
          icon={Blocker}
          tone="red"
          selected={blocking}
          onPress={() => onMark(row.key, { blocking: !blocking })}
        />
      )}
    </Card>
  );
};

export default memo(PasteRow);

const styles = StyleSheet.create({
  card: { justifyContent: "flex-end", paddingHorizontal: space.md, paddingVertical: space.xs },
  title: { flexBasis: 170, flexGrow: 1, flexShrink: 1 },
  wide: { flexBasis: "100%", paddingTop: space.sm },
});
