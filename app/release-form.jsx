import { useLocalSearchParams } from "expo-router";
import CopyReleaseForm from "../components/releases/form/CopyReleaseForm";
import EditReleaseForm from "../components/releases/form/EditReleaseForm";
import NewReleaseForm from "../components/releases/form/NewReleaseForm";
import MissingScreen from "../components/UI/page/MissingScreen";
import { useRecord } from "../hooks/useRecord";

// New release. With ?edit=<id> it edits that release, and with ?copy=<id> it duplicates it.
const ReleaseFormRoute = () => {
  const { edit, copy } = useLocalSearchParams();
  const loaded = useRecord("release", edit ?? copy);
  if (!edit && !copy) return <NewReleaseForm />;
  if (!loaded.record) return <MissingScreen {...loaded} />;
  return edit ? (
    <EditReleaseForm record={loaded.record} />
  ) : (
    <CopyReleaseForm source={loaded.record} />
  );
};

export default ReleaseFormRoute;
