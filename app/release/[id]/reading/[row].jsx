import ReadingForm from "../../../../components/releases/monitoring/ReadingForm";
import { releaseRoute } from "../../../../components/releases/releaseRoute";

export default releaseRoute(ReadingForm, "metrics");
