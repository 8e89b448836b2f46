import TemplateItemForm from "../components/templates/TemplateItemForm";
import { templateRoute } from "../components/templates/templateRoute";

export default templateRoute(TemplateItemForm);
