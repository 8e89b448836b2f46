import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Blocker } from "../../constants/icons";
import { space } from "../../constants/tokens";
import Badge from "../UI/Badge";
import ValueBadge from "../UI/ValueBadge";

// An item's level and blocking flag. Its status shows where a tick box does not tell it.
const ItemBadges = ({ item, withStatus = item.status === "na" }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {withStatus && <ValueBadge small of="status" value={item.status} />}
      <ValueBadge small of="level" value={item.level} />
      {item.blocking && <Badge small tone="red" icon={Blocker} label={t("field.blocking")} />}
    </View>
  );
};

export default ItemBadges;

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: space.xs },
});
