import { Stack } from "expo-router";
import { useEffect } from "react";
import { AppState, Platform, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { layout } from "../../constants/layout";
import { useWords } from "../../hooks/useWords";
import { appLeft } from "../../store/draftKeeper";
import { followPhoneClock } from "../../store/settings";
import OverlayHost from "../UI/overlay/OverlayHost";
import ProgressCover from "./ProgressCover";

// The screens, which draw their own headers, under the overlays.
const AppStack = () => {
  const t = useWords();
  const dispatch = useDispatch();
  const task = useSelector((state) => state.backup.task);

  useEffect(() => {
    // The page's language picks the voice of a screen reader and the shapes of kanji.
    if (Platform.OS === "web") document.documentElement.lang = t("formats.locale");
  }, [t]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      dispatch(state === "active" ? followPhoneClock() : appLeft()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <OverlayHost
      cover={task && <ProgressCover label={`backup.${task.step}`} percent={task.percent} />}
    >
      <View style={layout.column}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </OverlayHost>
  );
};

export default AppStack;
