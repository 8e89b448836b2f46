import { useTranslation } from "react-i18next";
import { layout } from "../../constants/layout";
import { useForm } from "../../hooks/useForm";
import { LEVELS, PHASES } from "../../rules/values";
import Card from "../UI/Card";
import CheckField from "../UI/form/CheckField";
import ChoiceField from "../UI/form/ChoiceField";
import FormOverlay from "../UI/form/FormOverlay";
import TextField from "../UI/form/TextField";

const NEW_ITEM = { title: "", description: "", level: "required", blocking: false };

// Adds or edits an item. A template's items take their phase from it, so they pass `fixedPhase`.
const ItemForm = ({ item, fixedPhase, onSave, close }) => {
  const { t } = useTranslation();
  const form = useForm({ ...NEW_ITEM, phase: fixedPhase ?? "pre", ...item });
  const blockingHint = t(`item.blockingHint.${form.values.phase}`);
  return (
    <FormOverlay
      title={t(item ? "item.edit" : "item.new")}
      form={form}
      onSave={onSave}
      close={close}
    >
      <Card style={layout.fields}>
        <TextField {...form.field("title")} label={t("item.title")} required autoFocus={!item} />
        <CheckField {...form.field("blocking")} hint={blockingHint} />
        <ChoiceField {...form.field("level")} of="level" options={LEVELS} />
        {!fixedPhase && <ChoiceField {...form.field("phase")} of="phase" options={PHASES} />}
        <TextField {...form.field("description")} multiline />
      </Card>
    </FormOverlay>
  );
};

export default ItemForm;
