import RollbackForm from "../../../components/releases/monitoring/RollbackForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(RollbackForm);
