import PastDecision from "../../../../components/releases/decision/PastDecision";
import { releaseRoute } from "../../../../components/releases/releaseRoute";

export default releaseRoute(PastDecision, "decisions");
