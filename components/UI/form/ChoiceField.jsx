import { useWords } from "../../../hooks/useWords";
import LabelledField from "./LabelledField";
import Pill from "../Pill";
import PillRow from "../PillRow";

// One choice among `options`, worded by the locale group `of` or by `labelOf`.
const ChoiceField = ({ label, value, onChange, options, of, labelOf, ...field }) => {
  const t = useWords();
  return (
    <LabelledField label={label} {...field}>
      <PillRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Pill
            key={option}
            label={labelOf ? labelOf(option) : t(`${of}.${option}`)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </PillRow>
    </LabelledField>
  );
};

export default ChoiceField;
