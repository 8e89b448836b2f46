import { useLocalSearchParams } from "expo-router";
import { useRecord } from "../../hooks/useRecord";
import MissingScreen from "../UI/page/MissingScreen";

// The route of one of a release's pages. It reads the `record`, and its `row` of `list` if the
// address names one.
export const releaseRoute = (Page, list) => {
  const ReleaseRoute = () => {
    const params = useLocalSearchParams();
    const loaded = useRecord("release", params.id);
    if (!loaded.record) return <MissingScreen {...loaded} />;
    const row = loaded.record[list]?.find(({ id }) => id === params.row);
    if (params.row && !row) return <MissingScreen record={null} />;
    return <Page record={loaded.record} row={row} />;
  };
  return ReleaseRoute;
};
