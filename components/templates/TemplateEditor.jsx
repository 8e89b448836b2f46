import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useDevice } from "../../hooks/useDevice";
import { useFeedback } from "../../hooks/useFeedback";
import { useWords } from "../../hooks/useWords";
import { PHASES } from "../../rules/values";
import { saveTemplate } from "../../store/templates";
import AddItemButtons from "../items/AddItemButtons";
import Card from "../UI/Card";
import ChoiceField from "../UI/form/ChoiceField";
import DraftNotice from "../UI/form/DraftNotice";
import FormPage from "../UI/form/FormPage";
import TextField from "../UI/form/TextField";
import Section from "../UI/Section";
import TemplateItems from "./TemplateItems";
import { useTemplateDraft } from "./useTemplateDraft";

// Edits a template's name, phase and items. The template itself changes only on Save.
const TemplateEditor = ({ stored }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const { announce } = useFeedback();
  const { newId } = useDevice();
  const [id] = useState(() => stored?.template.id ?? newId());
  const { form, keyOf, routeOf } = useTemplateDraft(stored);
  const items = form.field("items");

  const header = (
    <View style={[layout.fields, styles.header]}>
      {form.unfinished.map(([kind, row]) => (
        <DraftNotice
          key={kind + row}
          lines={[t(`draft.unfinished.${kind}`)]}
          label={t("draft.continue")}
          onPress={() => router.push(routeOf(kind === "paste" ? "paste" : "item", row && { row }))}
        />
      ))}
      <Card style={layout.fields}>
        <TextField {...form.field("name")} required />
        <ChoiceField
          {...form.field("phase")}
          of="phase"
          options={PHASES}
          hint={t("templates.hint")}
        />
      </Card>
      <AddItemButtons addRoute={routeOf("item")} pasteRoute={routeOf("paste")} />
      <Section title={items.label} aside={items.value.length} />
    </View>
  );
  return (
    <FormPage
      ownScroll
      title={t(stored ? "templates.edit" : "templates.new")}
      form={form}
      onSave={(draft, formKeys) => dispatch(saveTemplate(id, draft, formKeys))}
      onSaved={() => announce("toast.templateSaved")}
    >
      <TemplateItems
        value={items.value}
        onChange={items.onChange}
        keyOf={keyOf}
        routeOf={routeOf}
        header={header}
      />
    </FormPage>
  );
};

export default TemplateEditor;

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
