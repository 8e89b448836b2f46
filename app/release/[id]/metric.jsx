import MetricForm from "../../../components/releases/monitoring/MetricForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(MetricForm, "metrics");
