import { Info } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import { faultText } from "../../../util/faultText";
import { marksAfterEdit } from "../../../util/paste/marks";
import Card from "../../UI/Card";
import TextField from "../../UI/form/TextField";
import IconLine from "../../UI/IconLine";
import { useLengthGuard } from "./useLengthGuard";

// The text itself, with what stops it from being added and what a template skips.
const PasteFields = ({ typed: { text, marks, phase }, set, result }) => {
  const t = useWords();
  const { refusal: tooLong, admits } = useLengthGuard();

  const edit = (next) => {
    if (!admits(next)) return;
    set("marks", marksAfterEdit(marks, text, next));
    set("text", next);
  };

  // The count beside Add items already says when there are none.
  const fault = tooLong ?? (result.refusal?.code !== "nothingToPaste" && result.refusal);
  const ofOtherPhase = result.sections.filter((section) => section.ofOtherPhase && section.skipped);
  const count = ofOtherPhase.flatMap(({ rows }) => rows).length;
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
      {count > 0 && (
        <IconLine icon={Info} tone="orange" text={t(`paste.skippedIn.${phase}`, { count })} />
      )}
    </Card>
  );
};

export default PasteFields;
