import { useLocalSearchParams } from "expo-router";
import ReleaseForm from "../components/releases/form/ReleaseForm";
import MissingScreen from "../components/UI/page/MissingScreen";
import { useRecord } from "../hooks/useRecord";

// New release. With ?edit=<id> it edits that release, and with ?copy=<id> it duplicates it.
const ReleaseFormRoute = () => {
  const { edit, copy } = useLocalSearchParams();
  const loaded = useRecord("release", edit ?? copy);
  if ((edit || copy) && !loaded.record) return <MissingScreen {...loaded} />;
  return edit ? <ReleaseForm edited={loaded.record} /> : <ReleaseForm source={loaded.record} />;
};

export default ReleaseFormRoute;
