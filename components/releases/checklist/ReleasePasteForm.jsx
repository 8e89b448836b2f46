import { phaseOfNewItems } from "../../../rules/stages";
import { draftKey } from "../../../store/drafts";
import PasteForm from "../../items/paste/PasteForm";
import { releasePath } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// Pastes items into a release.
const ReleasePasteForm = ({ record }) => {
  const { id } = record.release;
  const perform = useReleaseAction(id);
  return (
    <PasteForm
      phase={phaseOfNewItems(record)}
      draft={draftKey("release", id, "paste")}
      parent={releasePath(id)}
      onSave={(items) => perform({ type: "pasteItems", items })}
    />
  );
};

export default ReleasePasteForm;
