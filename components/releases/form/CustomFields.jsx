import { memo } from "react";
import { Plus } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import LabelledField from "../../UI/form/LabelledField";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import CustomFieldRow from "./CustomFieldRow";

const OFFERED_LABELS = ["changeType", "downtime", "databaseChange"];

// The user's own label and value rows.
const CustomFields = ({ label: heading, value: rows, onChange, errorProps }) => {
  const t = useWords();
  const add = (label) => onChange([...rows, { label, value: "" }]);
  const offers = OFFERED_LABELS.map((key) => t(`form.offered.${key}`)).filter(
    (label) => !rows.some((row) => row.label === label),
  );
  return (
    <LabelledField label={heading}>
      {rows.map((row, index) => (
        <CustomFieldRow
          key={index}
          row={row}
          index={index}
          onChange={onChange}
          errorProps={errorProps}
        />
      ))}
      <PillRow>
        {offers.map((label) => (
          <Pill key={label} icon={Plus} label={label} onPress={() => add(label)} />
        ))}
        <Pill icon={Plus} label={t("form.otherField")} onPress={() => add("")} />
      </PillRow>
    </LabelledField>
  );
};

export default memo(CustomFields);
