import Card from "../UI/Card";
import DateTimeField from "../UI/form/DateTimeField";
import FormPage from "../UI/form/FormPage";
import { useActionForm } from "./useActionForm";

// Changes the time `name` of a release, by the action `type`.
const TimeForm = ({ record, name, type, ...props }) => {
  const offered = { [name]: record.release[name] ?? record.release.scheduledAt };
  const page = useActionForm(record, { action: { type }, draft: [name], offered, editing: true });
  return (
    <FormPage {...page} {...props}>
      <Card>
        <DateTimeField {...page.form.field(name)} />
      </Card>
    </FormPage>
  );
};

export default TimeForm;
