import { withAdded } from "../../rules/placing";
import PasteForm from "../items/paste/PasteForm";
import { useTemplateDraft } from "./useTemplateDraft";

// Pastes items into a template's draft.
const TemplatePasteForm = ({ stored }) => {
  const { form, keyOf, editorRoute, itemOf } = useTemplateDraft(stored);
  const { items, phase } = form.values;
  const save = (pasted) => {
    form.set("items", withAdded(items, pasted.map(itemOf)));
    return true;
  };
  return (
    <PasteForm phase={phase} fixedPhase draft={keyOf("paste")} parent={editorRoute} onSave={save} />
  );
};

export default TemplatePasteForm;
