import ReleaseItemForm from "../../../components/releases/checklist/ReleaseItemForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(ReleaseItemForm, "items");
