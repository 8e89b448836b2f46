import { useTranslation } from "react-i18next";
import { layout } from "../../../constants/layout";
import { useForm } from "../../../hooks/useForm";
import Card from "../../UI/Card";
import FormOverlay from "../../UI/form/FormOverlay";
import TextField from "../../UI/form/TextField";
import WayBack from "../decision/WayBack";

// Asks why the release was rolled back, with its criteria in view.
const RollbackForm = ({ release, ...overlay }) => {
  const { t } = useTranslation();
  const form = useForm({ reason: "" });
  const title = t("move.rollBack");
  return (
    <FormOverlay title={title} saveLabel={title} saveLook="danger" form={form} {...overlay}>
      <Card style={layout.fields}>
        <WayBack release={release} />
        <TextField
          {...form.field("reason")}
          hint={t("monitoring.rollbackHint")}
          required
          multiline
        />
      </Card>
    </FormOverlay>
  );
};

export default RollbackForm;
