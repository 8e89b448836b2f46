import { router } from "expo-router";
import { View } from "react-native";
import { Search } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import EmptyState from "./EmptyState";
import LoadingOrFailed from "./LoadingOrFailed";
import Screen from "./Screen";

// The page for a record that is still loading, could not be read, or does not exist.
const MissingScreen = ({ record, failed, retry }) => {
  const t = useWords();
  // A read takes a few milliseconds, so anything drawn meanwhile would only flash.
  if (record === undefined && !failed) return <View aria-busy style={layout.page} />;
  const action = { label: t("missing.action"), onPress: () => router.dismissTo("/releases") };
  return (
    <Screen title={t("app.name")} onBack={router.back}>
      {record === null ? (
        <View style={layout.content}>
          <EmptyState
            icon={Search}
            title={t("missing.title")}
            text={t("missing.text")}
            action={action}
          />
        </View>
      ) : (
        <LoadingOrFailed failed={failed} retry={retry} />
      )}
    </Screen>
  );
};

export default MissingScreen;
