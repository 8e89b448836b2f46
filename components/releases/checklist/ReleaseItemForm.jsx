import { phaseOfNewItems } from "../../../rules/stages";
import { draftKey } from "../../../store/drafts";
import ItemForm from "../../items/ItemForm";
import { releasePath } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// Adds an item to a release, or edits the item `row`.
const ReleaseItemForm = ({ record, row }) => {
  const { id } = record.release;
  const perform = useReleaseAction(id);
  const save = (fields, edits) =>
    perform(
      row ? { type: "editItems", itemIds: [row.id], fields: edits } : { type: "addItem", fields },
    );
  return (
    <ItemForm
      item={row}
      items={record.items}
      phase={phaseOfNewItems(record)}
      draft={draftKey("release", id, ...(row ? ["items", row.id, "edit"] : ["newItem"]))}
      parent={releasePath(id)}
      onSave={save}
    />
  );
};

export default ReleaseItemForm;
