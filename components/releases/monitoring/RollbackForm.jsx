import { layout } from "../../../constants/layout";
import { useNow } from "../../../hooks/useNow";
import { useWords } from "../../../hooks/useWords";
import Card from "../../UI/Card";
import DateTimeField from "../../UI/form/DateTimeField";
import FormPage from "../../UI/form/FormPage";
import TextField from "../../UI/form/TextField";
import DeciderField from "../decision/DeciderField";
import WayBack from "../decision/WayBack";
import { useActionForm } from "../useActionForm";

// Asks why the release was rolled back, by whom and when, with its criteria in view.
const RollbackForm = ({ record }) => {
  const t = useWords();
  const page = useActionForm(record, {
    action: { type: "rollBack" },
    draft: ["rollback"],
    offered: { decider: record.release.owner, rolledBackAt: useNow() },
  });
  const { field } = page.form;
  const title = t("move.rollBack");
  return (
    <FormPage title={title} saveLabel={title} saveLook="danger" {...page}>
      <Card style={layout.fields}>
        <WayBack release={record.release} />
        <TextField {...field("reason")} hint={t("monitoring.rollbackHint")} required multiline />
        <DeciderField field={field("decider")} record={record} />
        <DateTimeField {...field("rolledBackAt")} />
      </Card>
    </FormPage>
  );
};

export default RollbackForm;
