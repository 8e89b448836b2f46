import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { More } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { colors, radius, shadow, space } from "../../constants/tokens";
import { useFeedback } from "../../hooks/useFeedback";
import { indexById } from "../../store/records";
import AppText from "../UI/AppText";
import IconAction from "../UI/IconAction";
import Tappable from "../UI/Tappable";
import TickBox from "../UI/TickBox";
import ItemBadges from "./ItemBadges";
import ItemDescription from "./ItemDescription";

const CHECKED = { open: false, done: true, na: "mixed" };

// One item of a release or a template. It selects itself, so that a tick redraws no other row.
const ItemRow = ({ id, selectItems, handle, highlighted, readOnly, onPress, onMenu }) => {
  const { t } = useTranslation();
  const { report } = useFeedback();
  const item = useSelector((state) => indexById(selectItems(state)).get(id), shallowEqual);
  if (!item) return null;

  const checked = CHECKED[item.status];
  const tickable = checked !== undefined;
  const traits = [t(`level.${item.level}`), item.blocking && t("field.blocking")];
  const name = [item.title, ...traits, item.status === "na" && t("status.na")].filter(Boolean);
  return (
    <View style={[styles.card, highlighted && styles.highlighted]}>
      <View style={styles.line}>
        <Tappable
          role={tickable ? "checkbox" : "button"}
          aria-checked={checked}
          aria-label={name.join(", ")}
          disabled={readOnly}
          onPress={() => report(() => onPress(item))}
          onLongPress={() => report(() => onMenu(item))}
          style={styles.main}
        >
          {tickable && <TickBox checked={checked} />}
          <View style={layout.fill}>
            <AppText muted={!!checked}>{item.title}</AppText>
            <ItemBadges item={item} />
          </View>
        </Tappable>
        {!readOnly && (
          <>
            <IconAction
              icon={More}
              label={t("common.actionsFor", { subject: item.title })}
              onPress={() => onMenu(item)}
            />
            {handle}
          </>
        )}
      </View>
      {item.description && <ItemDescription text={item.description} />}
    </View>
  );
};

export default memo(ItemRow);

const styles = StyleSheet.create({
  card: {
    marginBottom: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    ...shadow,
  },
  highlighted: { borderColor: colors.primary },
  line: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: 10,
    borderRadius: radius.tile,
  },
});
