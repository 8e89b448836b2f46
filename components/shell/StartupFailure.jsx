import { reloadAppAsync } from "expo";
import FailureScreen from "./FailureScreen";

const causeOf = (error) => {
  if (error.code === "newerDatabase") return "newer";
  // A browser lends the database file to one tab at a time.
  return /Access ?Handle/i.test(error.message) ? "otherTab" : "unreadable";
};

// Shown when the database will not open. Only a new runtime may open it again.
const StartupFailure = ({ error }) => (
  <FailureScreen cause={causeOf(error)} onRetry={() => reloadAppAsync()} />
);

export default StartupFailure;
