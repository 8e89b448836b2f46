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
const PasteFields = ({ typed: { text, marks, phase }, set, result, fixedPhase }) => {
  const t = useWords();
  const { refusal: tooLong, admits } = useLengthGuard();

  const edit = (next) => {
    if (!admits(next)) return;
    set("marks", marksAfterEdit(marks, text, next));
    set("text", next);
  };

  const hasLines = result.sections.length + result.leftOutCount > 0;
  const fault = tooLong ?? (hasLines ? result.refusal : null);
  const unguessed = result.sections.filter(({ guess }) => !guess.phase);
  return (
    <Card style={layout.fields}>
      <TextField
        label={t("field.text")}
        value={text}
        onChange={edit}
        hint={t("paste.hint")}
        error={fault ? faultText(t, fault) : undefined}
        multiline
        autoFocus
        verbatim
        spellCheck={false}
      />
      {!fixedPhase && unguessed.length > 1 && (
        <ChoiceField
          value={phase}
          onChange={(chosen) => set("phase", chosen)}
          label={t("paste.defaultPhase")}
          of="phase"
          options={PHASES}
        />
      )}
    </Card>
  );
};

export default PasteFields;
