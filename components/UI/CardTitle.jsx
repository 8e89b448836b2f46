import { StyleSheet, View } from "react-native";
import { More, Pencil, Trash } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import AppText from "./AppText";
import IconAction from "./IconAction";
import { useMenu } from "./overlay/useMenu";

// A card's title and caption, with a menu to edit or delete it.
const CardTitle = ({ title, caption, readOnly, onEdit, onDelete }) => {
  const t = useWords();
  const showMenu = useMenu();
  const openMenu = () =>
    showMenu(title, [
      { icon: Pencil, label: t("common.edit"), run: onEdit },
      { icon: Trash, label: t("common.delete"), danger: true, run: onDelete },
    ]);
  return (
    <View style={[layout.row, styles.line]}>
      <View style={layout.fill}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="secondary" muted>
          {caption}
        </AppText>
      </View>
      {!readOnly && (
        <IconAction
          icon={More}
          label={t("common.actionsFor", { subject: title })}
          onPress={openMenu}
        />
      )}
    </View>
  );
};

export default CardTitle;

const styles = StyleSheet.create({ line: { marginRight: -space.md } });
