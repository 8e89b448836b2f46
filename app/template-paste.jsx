import TemplatePasteForm from "../components/templates/TemplatePasteForm";
import { templateRoute } from "../components/templates/templateRoute";

export default templateRoute(TemplatePasteForm);
