import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import Card from "../../UI/Card";
import FormPage from "../../UI/form/FormPage";
import TextField from "../../UI/form/TextField";
import WayBack from "../decision/WayBack";
import { useActionForm } from "../useActionForm";

// Asks why the release was rolled back, with its criteria in view.
const RollbackForm = ({ record }) => {
  const t = useWords();
  const page = useActionForm(record, { action: { type: "rollBack" }, draft: ["rollback"] });
  const title = t("move.rollBack");
  return (
    <FormPage title={title} saveLabel={title} saveLook="danger" {...page}>
      <Card style={layout.fields}>
        <WayBack release={record.release} />
        <TextField
          {...page.form.field("reason")}
          hint={t("monitoring.rollbackHint")}
          required
          multiline
        />
      </Card>
    </FormPage>
  );
};

export default RollbackForm;
