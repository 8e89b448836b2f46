import { useTap } from "../../hooks/useTap";
import Tappable from "./Tappable";

// A Tappable whose action runs once for two fast taps, and shows a toast if it fails.
const ActionArea = ({ onPress, ...props }) => <Tappable onPress={useTap(onPress)} {...props} />;

export default ActionArea;
