import { useForm } from "../../hooks/useForm";
import Card from "../UI/Card";
import DateTimeField from "../UI/form/DateTimeField";
import FormOverlay from "../UI/form/FormOverlay";

// Changes one of a release's times.
const TimeForm = ({ name, value, ...overlay }) => {
  const form = useForm({ [name]: value });
  return (
    <FormOverlay form={form} {...overlay}>
      <Card>
        <DateTimeField {...form.field(name)} />
      </Card>
    </FormOverlay>
  );
};

export default TimeForm;
