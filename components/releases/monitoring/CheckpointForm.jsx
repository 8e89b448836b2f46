import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { pick } from "../../../rules/collections";
import Card from "../../UI/Card";
import FormPage from "../../UI/form/FormPage";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";
import { useActionForm } from "../useActionForm";

const NEW_CHECKPOINT = { dueOffsetMin: 15, status: "pending" };

// Adds a checkpoint, or edits the checkpoint `row`.
const CheckpointForm = ({ record, row }) => {
  const t = useWords();
  const page = useActionForm(record, {
    action: { type: "saveCheckpoint", id: row?.id },
    draft: row ? ["checkpoints", row.id] : ["newCheckpoint"],
    offered: row ? pick(row, ["label", "dueOffsetMin", "note"]) : NEW_CHECKPOINT,
    editing: !!row,
  });
  const { form } = page;
  return (
    <FormPage title={t(row ? "monitoring.editCheckpoint" : "monitoring.add.checkpoints")} {...page}>
      <Card style={layout.fields}>
        <TextField {...form.field("label")} required wraps autoFocus={!row} />
        <NumberField
          {...form.field("dueOffsetMin")}
          label={t("monitoring.offsetLabel")}
          required
          whole
        />
        <TextField {...form.field("note")} multiline />
      </Card>
    </FormPage>
  );
};

export default CheckpointForm;
