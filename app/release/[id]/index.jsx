import ReleaseDetail from "../../../components/releases/ReleaseDetail";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(ReleaseDetail);
