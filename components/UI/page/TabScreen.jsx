import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Settings } from "../../../constants/icons";
import Screen from "./Screen";

// The page of a tab, with Settings in its header.
const TabScreen = ({ title, children }) => {
  const { t } = useTranslation();
  const onPress = () => router.push("/settings");
  return (
    <Screen large title={title} action={{ icon: Settings, label: t("settings.title"), onPress }}>
      {children}
    </Screen>
  );
};

export default TabScreen;
