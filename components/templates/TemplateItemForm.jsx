import { withAdded, withEdited } from "../../rules/placing";
import ItemForm from "../items/ItemForm";
import { useTemplateDraft } from "./useTemplateDraft";

// Adds an item to a template's draft, or edits one.
const TemplateItemForm = ({ stored, rowId }) => {
  const { form, keyOf, editorRoute, itemOf } = useTemplateDraft(stored);
  const { items, phase } = form.values;
  const item = items.find(({ id }) => id === rowId);

  const save = (fields) => {
    const place = item ? withEdited : withAdded;
    form.set("items", place(items, [itemOf({ ...item, ...fields })]));
    return true;
  };
  return (
    <ItemForm
      item={item}
      items={items}
      phase={phase}
      fixedPhase
      draft={item ? keyOf("items", item.id) : keyOf("newItem")}
      parent={editorRoute}
      onSave={save}
    />
  );
};

export default TemplateItemForm;
