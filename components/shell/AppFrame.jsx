import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { layout } from "../../constants/layout";
import { paperTheme } from "../../constants/paperTheme";
import TapShield from "../UI/overlay/TapShield";
import ToastHost from "../UI/overlay/ToastHost";
import WordsProvider from "./WordsProvider";

// The providers that the root layout and its error boundary share.
const AppFrame = ({ i18n, children }) => (
  <GestureHandlerRootView style={layout.page}>
    <KeyboardProvider>
      <WordsProvider i18n={i18n}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <TapShield>{children}</TapShield>
        </PaperProvider>
        <ToastHost />
      </WordsProvider>
    </KeyboardProvider>
  </GestureHandlerRootView>
);

export default AppFrame;
