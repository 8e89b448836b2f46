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
  const [leftOutVisits, setLeftOutVisits] = useState(0);
  const visitLeftOut = () => setLeftOutVisits((count) => count + 1);
  return (
    <FormPage
      ownScroll
      title={t("paste.title")}
      saveLabel={t("paste.add")}
      footerNote={<PasteSummary typed={form.values} onShowLeftOut={visitLeftOut} />}
      form={form}
      onSave={(values) => onSave(itemsOfPaste(values))}
      parent={parent}
    >
      <PasteEditor
        typed={form.values}
        set={form.set}
        fixedPhase={fixedPhase}
        leftOutVisits={leftOutVisits}
      />
    </FormPage>
  );
};

export default PasteForm;
