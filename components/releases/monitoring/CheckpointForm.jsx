import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { useForm } from "../../../hooks/useForm";
import Card from "../../UI/Card";
import FormOverlay from "../../UI/form/FormOverlay";
import NumberField from "../../UI/form/NumberField";
import TextField from "../../UI/form/TextField";

const NEW_CHECKPOINT = { label: "", dueOffsetMin: "15", status: "pending", note: "" };

// Adds or edits a checkpoint.
const CheckpointForm = ({ checkpoint, ...overlay }) => {
  const { t } = useTranslation();
  const form = useForm(checkpoint ?? NEW_CHECKPOINT);
  const title = t(checkpoint ? "monitoring.editCheckpoint" : "monitoring.add.checkpoints");
  return (
    <FormOverlay title={title} form={form} {...overlay}>
      <Card style={layout.fields}>
        <TextField {...form.field("label")} required autoFocus={!checkpoint} />
        <NumberField
          {...form.field("dueOffsetMin")}
          label={t("monitoring.offsetLabel")}
          required
          whole
        />
        <TextField {...form.field("note")} multiline />
      </Card>
    </FormOverlay>
  );
};

export default CheckpointForm;
