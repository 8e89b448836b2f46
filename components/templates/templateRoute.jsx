import { useLocalSearchParams } from "expo-router";
import { useRecord } from "../../hooks/useRecord";
import MissingScreen from "../UI/page/MissingScreen";

// The route of a page of the template editor. With no id, the template is a new one.
export const templateRoute = (Page) => {
  const TemplateRoute = () => {
    const { id, row } = useLocalSearchParams();
    const loaded = useRecord("template", id);
    if (id && !loaded.record) return <MissingScreen {...loaded} />;
    return <Page stored={loaded.record} rowId={row} />;
  };
  return TemplateRoute;
};
