import { useMemo } from "react";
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
  return (
    <FormPage
      ownScroll
      title={t("paste.title")}
      saveLabel={t("paste.add")}
      footerNote={<PasteSummary form={form} />}
      form={form}
      onSave={(values) => onSave(itemsOfPaste(values))}
      parent={parent}
    >
      <PasteEditor typed={form.values} set={form.set} fixedPhase={fixedPhase} />
    </FormPage>
  );
};

export default PasteForm;
