import CheckpointForm from "../../../components/releases/monitoring/CheckpointForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(CheckpointForm, "checkpoints");
