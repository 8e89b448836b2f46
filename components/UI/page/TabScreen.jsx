import { router } from "expo-router";
import { Settings } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import Screen from "./Screen";

// The page of a tab, with Settings in its header.
const TabScreen = ({ title, children }) => {
  const t = useWords();
  const onPress = () => router.push("/settings");
  return (
    <Screen large title={title} action={{ icon: Settings, label: t("settings.title"), onPress }}>
      {children}
    </Screen>
  );
};

export default TabScreen;
