import { useFeedback } from "../../../hooks/useFeedback";
import { useWords } from "../../../hooks/useWords";
import { pick } from "../../../rules/collections";
import { releaseFields } from "../../../rules/records";
import { isComplete } from "../../../rules/stages";
import Card from "../../UI/Card";
import FormPage from "../../UI/form/FormPage";
import TextField from "../../UI/form/TextField";
import { useActionForm } from "../useActionForm";
import ReleaseFields from "./ReleaseFields";

// Edits a release's details, or only its notes once it is complete.
const EditReleaseForm = ({ record }) => {
  const t = useWords();
  const { announce } = useFeedback();
  const page = useActionForm(record, {
    action: { type: "editDetails" },
    draft: ["edit"],
    offered: pick(record.release, isComplete(record) ? ["notes"] : Object.keys(releaseFields)),
    editing: true,
  });
  return (
    <FormPage title={t("release.edit")} onSaved={() => announce("toast.releaseSaved")} {...page}>
      {isComplete(record) ? (
        <Card>
          <TextField {...page.form.field("notes")} hint={t("refusal.readOnly")} multiline />
        </Card>
      ) : (
        <ReleaseFields form={page.form} />
      )}
    </FormPage>
  );
};

export default EditReleaseForm;
