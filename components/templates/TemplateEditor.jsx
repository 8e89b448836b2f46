import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useFeedback } from "../../hooks/useFeedback";
import { useForm } from "../../hooks/useForm";
import { draftOfTemplate } from "../../rules/templates";
import { PHASES } from "../../rules/values";
import { saveTemplate } from "../../store/templates";
import AddItemButtons from "../items/AddItemButtons";
import ItemList from "../items/ItemList";
import Card from "../UI/Card";
import ChoiceField from "../UI/form/ChoiceField";
import FormRoute from "../UI/form/FormRoute";
import Section from "../UI/Section";
import TextField from "../UI/form/TextField";
import { useDraftItems } from "./useDraftItems";

const NEW_TEMPLATE = { name: "", phase: "pre", items: [] };

// Edits a template's name, phase and items. Nothing is stored until Save.
const TemplateEditor = ({ id, stored }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { announce } = useFeedback();
  const [initial] = useState(() => (stored ? draftOfTemplate(stored) : NEW_TEMPLATE));
  const form = useForm(initial);
  const { selectItems, append, actions } = useDraftItems(form.key, initial);
  const { items, phase } = form.values;

  const sections = useMemo(() => {
    const header = (
      <View style={styles.heading}>
        <Section title={t("templates.items")} aside={items.length} />
      </View>
    );
    return [{ key: "items", ids: items.map((item) => item.id), header }];
  }, [items, t]);

  const header = (
    <View style={layout.fields}>
      <Card style={layout.fields}>
        <TextField {...form.field("name")} required />
        <ChoiceField
          {...form.field("phase")}
          of="phase"
          options={PHASES}
          hint={t("templates.hint")}
        />
      </Card>
      <AddItemButtons fixedPhase={phase} onAdd={(fields) => append([fields])} onPaste={append} />
    </View>
  );
  const leave = () => {
    announce("toast.templateSaved");
    router.back();
  };
  return (
    <FormRoute
      ownScroll
      title={t(initial === NEW_TEMPLATE ? "templates.new" : "templates.edit")}
      form={form}
      onSave={(draft) => dispatch(saveTemplate(id, draft))}
      onSaved={leave}
    >
      <ItemList sections={sections} header={header} selectItems={selectItems} actions={actions} />
    </FormRoute>
  );
};

export default TemplateEditor;

const styles = StyleSheet.create({ heading: { paddingTop: space.lg, paddingBottom: space.sm } });
