import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { PHASES } from "../../../rules/values";
import { faultText } from "../../../util/faultText";
import { marksAfterEdit } from "../../../util/paste/marks";
import Card from "../../UI/Card";
import ChoiceField from "../../UI/form/ChoiceField";
import TextField from "../../UI/form/TextField";
import { useLengthGuard } from "./useLengthGuard";

// The text itself, and the phase of all the sections that give no hint of their own.
const PasteFields = ({ form, result, fixedPhase }) => {
  const t = useWords();
  const { refusal: tooLong, admits } = useLengthGuard();
  const { text, marks } = form.values;

  const edit = (next) => {
    if (!admits(next)) return;
    form.set("marks", marksAfterEdit(marks, text, next));
    form.set("text", next);
  };

  const hasLines = result.sections.length + result.leftOutCount > 0;
  const fault = tooLong ?? (hasLines ? result.refusal : null);
  const unguessed = result.sections.filter(({ guess }) => !guess.phase);
  return (
    <Card style={layout.fields}>
      <TextField
        {...form.field("text")}
        onChange={edit}
        hint={t("paste.hint")}
        error={fault ? faultText(t, fault) : undefined}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      {!fixedPhase && unguessed.length > 1 && (
        <ChoiceField
          {...form.field("phase")}
          label={t("paste.defaultPhase")}
          of="phase"
          options={PHASES}
        />
      )}
    </Card>
  );
};

export default PasteFields;
