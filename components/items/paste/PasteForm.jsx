import { useMemo, useState } from "react";
import { useForm } from "../../../hooks/useForm";
import { useWords } from "../../../hooks/useWords";
import { emptyPaste, itemsOfPaste } from "../../../util/paste";
import FormPage from "../../UI/form/FormPage";
import PasteEditor from "./PasteEditor";
import PasteSummary from "./PasteSummary";

// Turns pasted text into items.
const PasteForm = ({ phase, fixedPhase, draft, onSave, parent }) => {
  const t = useWords();
  const initial = useMemo(() => emptyPaste(phase), [phase]);
  const form = useForm(initial, draft);
  // A draft may be older than a change of its template's phase.
  const pasteOf = (values) => (fixedPhase ? { ...values, phase, fixedPhase } : values);
  const typed = pasteOf(form.values);
  const [leftOutVisits, setLeftOutVisits] = useState(0);
  const visitLeftOut = () => setLeftOutVisits((count) => count + 1);
  return (
    <FormPage
      ownScroll
      title={t("paste.title")}
      saveLabel={t("paste.add")}
      footerNote={<PasteSummary typed={typed} onShowLeftOut={visitLeftOut} />}
      form={form}
      onSave={(values) => onSave(itemsOfPaste(pasteOf(values)))}
      parent={parent}
    >
      <PasteEditor typed={typed} set={form.set} leftOutVisits={leftOutVisits} />
    </FormPage>
  );
};

export default PasteForm;
