import { withRow } from "../../rules/rows";
import { gatheredInSections } from "../../rules/sections";
import ItemForm from "../items/ItemForm";
import { useTemplateDraft } from "./useTemplateDraft";

// Adds an item to a template's draft, or edits one.
const TemplateItemForm = ({ stored, rowId }) => {
  const { form, keyOf, editorRoute, itemOf } = useTemplateDraft(stored);
  const { items, phase } = form.values;
  const item = items.find(({ id }) => id === rowId);

  const save = (fields) => {
    const next = itemOf({ ...item, ...fields });
    const moving = new Set(next.section === item?.section ? [] : [next.id]);
    form.set("items", gatheredInSections(withRow(items, next), moving));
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
