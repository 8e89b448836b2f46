import DeployTimeForm from "../../../components/releases/monitoring/DeployTimeForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(DeployTimeForm);
