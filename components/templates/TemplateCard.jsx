import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { Copy, Trash } from "../../constants/icons";
import { radius, space } from "../../constants/tokens";
import { useAsk } from "../../hooks/useAsk";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import { deleteRecord } from "../../store/records";
import { duplicateTemplate } from "../../store/templates";
import { dotted, withColon } from "../../util/wording/values";
import ActionArea from "../UI/ActionArea";
import AppText from "../UI/AppText";
import Card from "../UI/Card";
import DangerDialog from "../UI/overlay/DangerDialog";
import IconAction from "../UI/IconAction";

// A template in the list. It opens the editor, and has buttons to duplicate and delete it.
const TemplateCard = ({ template }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const ask = useAsk();
  const { announce } = useFeedback();
  const { id, label: name, phase, itemCount } = template;

  const duplicate = async () => {
    await dispatch(duplicateTemplate(id));
    announce("toast.templateDuplicated");
  };
  const remove = async () => {
    const confirmed = await ask(DangerDialog, {
      title: t("templates.deleteTitle"),
      text: t("templates.deleteText", { subject: name }),
      confirmLabel: t("templates.delete"),
    });
    if (!confirmed) return;
    await dispatch(deleteRecord("template", id));
    announce("toast.templateDeleted");
  };

  return (
    <Card style={styles.card}>
      <ActionArea onPress={() => router.push(`/template/${id}`)} style={styles.main}>
        <AppText variant="title">{name}</AppText>
        <AppText variant="secondary" muted>
          {dotted(t(`phase.${phase}`), t("common.items", { count: itemCount }))}
        </AppText>
      </ActionArea>
      <IconAction
        icon={Copy}
        label={withColon(t, t("common.duplicate"), name)}
        onPress={duplicate}
      />
      <IconAction icon={Trash} label={withColon(t, t("common.delete"), name)} onPress={remove} />
    </Card>
  );
};

export default TemplateCard;

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
  },
  main: { flex: 1, paddingHorizontal: space.md, paddingVertical: 14, borderRadius: radius.tile },
});
