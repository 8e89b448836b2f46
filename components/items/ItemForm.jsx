import { useState } from "react";
import { layout } from "../../constants/layout";
import { useForm } from "../../hooks/useForm";
import { useWords } from "../../hooks/useWords";
import { pick } from "../../rules/collections";
import { itemFields } from "../../rules/records";
import { sectionLabels } from "../../rules/sections";
import { LEVELS, PHASES } from "../../rules/values";
import Card from "../UI/Card";
import CheckField from "../UI/form/CheckField";
import ChoiceField from "../UI/form/ChoiceField";
import FormPage from "../UI/form/FormPage";
import SuggestingField from "../UI/form/SuggestingField";
import TextField from "../UI/form/TextField";

const NEW_ITEM = { level: "required", blocking: false, indent: 0 };
const EDITED_FIELDS = [...Object.keys(itemFields), "phase"];

// Adds an item to `items`, or edits one. A template's items cannot leave its phase.
const ItemForm = ({ item, items, phase, fixedPhase, draft, ...page }) => {
  const t = useWords();
  const [initial] = useState(item ? pick(item, EDITED_FIELDS) : { ...NEW_ITEM, phase });
  const form = useForm(initial, draft, { editing: !!item });
  const shownPhase = fixedPhase ? phase : form.values.phase;
  return (
    <FormPage title={t(item ? "item.edit" : "item.new")} form={form} {...page}>
      <Card style={layout.fields}>
        <TextField
          {...form.field("title")}
          label={t("item.title")}
          required
          wraps
          autoFocus={!item}
        />
        <CheckField
          {...form.field("blocking")}
          label={t(`item.blocking.${shownPhase}`)}
          hint={t(`item.blockingHint.${shownPhase}`)}
        />
        <ChoiceField {...form.field("level")} of="level" options={LEVELS} />
        {!fixedPhase && <ChoiceField {...form.field("phase")} of="phase" options={PHASES} />}
        <TextField {...form.field("description")} hint={t("item.descriptionHint")} multiline />
      </Card>
      <Card>
        <SuggestingField {...form.field("section")} used={sectionLabels(items)} most={8} />
        <CheckField
          label={t("item.indented")}
          value={form.values.indent > 0}
          onChange={(indented) => form.set("indent", indented ? initial.indent || 1 : 0)}
        />
      </Card>
    </FormPage>
  );
};

export default ItemForm;
