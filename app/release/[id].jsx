import { useLocalSearchParams } from "expo-router";
import ReleaseDetail from "../../components/releases/ReleaseDetail";
import MissingScreen from "../../components/UI/page/MissingScreen";
import { useRecord } from "../../hooks/useRecord";

// Release Detail.
const ReleaseRoute = () => {
  const { id } = useLocalSearchParams();
  const loaded = useRecord("release", id);
  return loaded.record ? <ReleaseDetail record={loaded.record} /> : <MissingScreen {...loaded} />;
};

export default ReleaseRoute;
