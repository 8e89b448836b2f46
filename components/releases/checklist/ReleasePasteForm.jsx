import { phaseOfNewItems } from "../../../rules/stages";
import { draftKey } from "../../../util/draftKeys";
import PasteForm from "../../items/paste/PasteForm";
import { releasePath } from "../routes";
import { useReleaseAction } from "../useReleaseAction";

// Pastes items into a release.
const ReleasePasteForm = ({ record }) => {
  const { id } = record.release;
  const perform = useReleaseAction(id);
  const draft = draftKey("release", id, "paste");
  return (
    <PasteForm
      phase={phaseOfNewItems(record)}
      draft={draft}
      parent={releasePath(id)}
      onSave={(items) => perform({ type: "pasteItems", items }, [draft])}
    />
  );
};

export default ReleasePasteForm;
