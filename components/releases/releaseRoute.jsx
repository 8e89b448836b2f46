import { useIsFocused, useLocalSearchParams } from "expo-router";
import { memo } from "react";
import { useRecord } from "../../hooks/useRecord";
import MissingScreen from "../UI/page/MissingScreen";

// The route of one of a release's pages. It reads the `record`, and its `row` of `list` if the
// address names one.
export const releaseRoute = (Page, list) => {
  // Under another page, it waits for the return to show what was saved there.
  const RestingPage = memo(Page, (before, after) => after.covered);
  const ReleaseRoute = () => {
    const covered = !useIsFocused();
    const params = useLocalSearchParams();
    const loaded = useRecord("release", params.id);
    if (!loaded.record) return <MissingScreen {...loaded} />;
    const row = loaded.record[list]?.find(({ id }) => id === params.row);
    if (params.row && !row) return <MissingScreen record={null} />;
    return <RestingPage record={loaded.record} row={row} covered={covered} />;
  };
  return ReleaseRoute;
};
