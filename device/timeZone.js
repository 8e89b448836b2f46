import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";

const phoneZone = () => getCalendars()[0]?.timeZone;
const zoneAtStart = phoneZone();

// A browser's Date follows the system. Hermes keeps the zone that it started in, and React Native
// never resets that, so on a phone only a new runtime takes up a change.
export const followTimeZone = () => {
  if (Platform.OS !== "web" && phoneZone() !== zoneAtStart) reloadAppAsync();
};
