import { phaseOfNewItems } from "../../../rules/stages";
import { draftKey } from "../../../util/draftKeys";
import ItemForm from "../../items/ItemForm";
import { releasePath } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// Adds an item to a release, or edits the item `row`.
const ReleaseItemForm = ({ record, row }) => {
  const { id } = record.release;
  const perform = useReleaseAction(id);
  const action = row ? { type: "editItems", itemIds: [row.id] } : { type: "addItem" };
  return (
    <ItemForm
      item={row}
      items={record.items}
      phase={phaseOfNewItems(record)}
      draft={draftKey("release", id, ...(row ? ["items", row.id, "edit"] : ["newItem"]))}
      parent={releasePath(id)}
      onSave={(fields, formKeys) => perform({ ...action, fields }, formKeys)}
    />
  );
};

export default ReleaseItemForm;
