import ReleasePasteForm from "../../../components/releases/checklist/ReleasePasteForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(ReleasePasteForm);
