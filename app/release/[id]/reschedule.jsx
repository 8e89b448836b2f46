import RescheduleForm from "../../../components/releases/decision/RescheduleForm";
import { releaseRoute } from "../../../components/releases/releaseRoute";

export default releaseRoute(RescheduleForm);
