import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { Provider } from "react-redux";
import AppStack from "../components/shell/AppStack";
import StartupFailure from "../components/shell/StartupFailure";
import TapShield from "../components/UI/overlay/TapShield";
import ToastHost from "../components/UI/overlay/ToastHost";
import { layout } from "../constants/layout";
import { paperTheme } from "../constants/paperTheme";
import { openSqliteStore } from "../data/sqliteStore";
import { device } from "../device";
import { useStartup } from "../hooks/useStartup";

// A screen opened by its address still has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };

SplashScreen.preventAutoHideAsync();

// Opens the database, and holds every provider.
const RootLayout = () => {
  const startup = useStartup(device, openSqliteStore);
  useEffect(() => {
    if (startup) SplashScreen.hideAsync();
  }, [startup]);

  if (!startup) return null;
  return (
    <GestureHandlerRootView style={layout.page}>
      <KeyboardProvider>
        <I18nextProvider i18n={startup.i18n}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <TapShield>
              {startup.store ? (
                <Provider store={startup.store}>
                  <AppStack />
                </Provider>
              ) : (
                <StartupFailure error={startup.error} />
              )}
            </TapShield>
          </PaperProvider>
          <ToastHost />
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};

export default RootLayout;
