import NoteForm from "../../../../components/releases/checklist/NoteForm";
import { releaseRoute } from "../../../../components/releases/releaseRoute";

export default releaseRoute(NoteForm, "items");
