import { useLocalSearchParams } from "expo-router";
import TemplateEditor from "../../components/templates/TemplateEditor";
import MissingScreen from "../../components/UI/page/MissingScreen";
import { useRecord } from "../../hooks/useRecord";

// The template editor, for a stored template or a new one.
const TemplateRoute = () => {
  const { id } = useLocalSearchParams();
  const loaded = useRecord("template", id);
  if (loaded.record === undefined) return <MissingScreen {...loaded} />;
  return <TemplateEditor id={id} stored={loaded.record} />;
};

export default TemplateRoute;
