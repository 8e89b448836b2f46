import { Tabs } from "expo-router/js-tabs";
import TabBar from "../../components/shell/TabBar";
import { Dashboard, ListChecks, Rocket } from "../../constants/icons";
import { useWords } from "../../hooks/useWords";

// Dashboard, Releases and Templates.
const TabsLayout = () => {
  const t = useWords();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t("dashboard.title"), icon: Dashboard }} />
      <Tabs.Screen name="releases" options={{ title: t("table.releases"), icon: Rocket }} />
      <Tabs.Screen name="templates" options={{ title: t("table.templates"), icon: ListChecks }} />
    </Tabs>
  );
};

export default TabsLayout;
