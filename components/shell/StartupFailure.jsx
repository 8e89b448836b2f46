import { reloadAppAsync } from "expo";
import { isDiskFull } from "../../util/faultText";
import FailureScreen from "./FailureScreen";

const causeOf = (error) => {
  if (error.code === "newerDatabase") return "newer";
  if (isDiskFull(error)) return "diskFull";
  // A browser lends the database file to one tab at a time.
  return error.message.includes("createSyncAccessHandle") ? "otherTab" : "unreadable";
};

// Shown when the database will not open. Only a new runtime may open it again.
const StartupFailure = ({ error }) => (
  <FailureScreen cause={causeOf(error)} onRetry={() => reloadAppAsync()} />
);

export default StartupFailure;
