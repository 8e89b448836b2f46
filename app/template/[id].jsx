import TemplateEditor from "../../components/templates/TemplateEditor";
import { templateRoute } from "../../components/templates/templateRoute";

export default templateRoute(TemplateEditor);
