import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { itemName } from "../../../rules/sections";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import FormPage from "../../UI/form/FormPage";
import TextField from "../../UI/form/TextField";
import { useActionForm } from "../useActionForm";

// Writes down the evidence for the item `row`.
const NoteForm = ({ record, row }) => {
  const t = useWords();
  const page = useActionForm(record, {
    action: { type: "editItems", itemIds: [row.id] },
    draft: ["items", row.id, "note"],
    offered: { note: row.note },
    editing: true,
  });
  return (
    <FormPage title={t("item.noteTitle")} {...page}>
      <Card style={layout.fields}>
        <AppText variant="title">{itemName(record.items, row)}</AppText>
        <TextField {...page.form.field("note")} hint={t("item.noteHint")} multiline autoFocus />
      </Card>
    </FormPage>
  );
};

export default NoteForm;
