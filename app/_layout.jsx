import * as SplashScreen from "expo-splash-screen";
import { useEffect, useSyncExternalStore } from "react";
import { InteractionManager, Platform } from "react-native";
import { Provider } from "react-redux";
import AppFrame from "../components/shell/AppFrame";
import AppStack from "../components/shell/AppStack";
import FailureScreen from "../components/shell/FailureScreen";
import ProgressCover from "../components/shell/ProgressCover";
import StartupFailure from "../components/shell/StartupFailure";
import { openSqliteStore } from "../data/sqliteStore";
import { device } from "../device";
import { startOnce } from "../store/startup";
import { logUnexpected } from "../util/log";

// A screen opened by its address still has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };

SplashScreen.preventAutoHideAsync();
// Otherwise a list waits for an idle callback to draw more rows, and Chromium may never send one.
if (Platform.OS === "web") InteractionManager.setDeadline(16);

const useStartup = () => {
  const { subscribe, get } = startOnce(device, openSqliteStore);
  return useSyncExternalStore(subscribe, get);
};

// Stands in for a screen that could not be drawn. Data and drafts live outside it, and stay.
export const ErrorBoundary = ({ error, retry }) => {
  const { i18n } = useStartup();
  useEffect(() => logUnexpected(error), [error]);
  return (
    <AppFrame i18n={i18n}>
      <FailureScreen cause="crashed" onRetry={retry} />
    </AppFrame>
  );
};

// Opens the database, and hands it and the device to the screens.
const RootLayout = () => {
  const { i18n, store, error, percent } = useStartup();
  const migrating = percent !== undefined;
  const ready = !!store || !!error || migrating;
  useEffect(() => {
    if (ready) SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppFrame i18n={i18n}>
      {migrating && <ProgressCover label="startup.migrating" percent={percent} />}
      {error && <StartupFailure error={error} />}
      {store && (
        <Provider store={store}>
          <AppStack />
        </Provider>
      )}
    </AppFrame>
  );
};

export default RootLayout;
