import DateTimeInput from "./DateTimeInput";
import LabelledField from "./LabelledField";

// A labelled date and time. Its value is a UTC ISO string, shown and picked in local time.
const DateTimeField = ({ label, value, onChange, ...field }) => (
  <LabelledField label={label} {...field}>
    <DateTimeInput label={label} value={value} onChange={onChange} />
  </LabelledField>
);

export default DateTimeField;
