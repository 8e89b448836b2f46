import DateTimeInput from "./DateTimeInput";
import Labelled from "./Labelled";

// A labelled date and time. Its value is a UTC ISO string, shown and picked in local time.
const DateTimeField = ({ label, value, onChange, error }) => (
  <Labelled label={label} error={error}>
    <DateTimeInput label={label} value={value} onChange={onChange} />
  </Labelled>
);

export default DateTimeField;
