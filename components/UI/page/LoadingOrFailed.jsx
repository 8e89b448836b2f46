import { ActivityIndicator, View } from "react-native";
import { Database } from "../../../constants/icons";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import EmptyState from "./EmptyState";

// Stands in for data that is still being read, or that could not be.
const LoadingOrFailed = ({ failed, retry }) => {
  const t = useWords();
  return (
    <View style={layout.content}>
      {failed ? (
        <EmptyState
          icon={Database}
          title={t("error.readTitle")}
          text={t("error.readText")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} />
      )}
    </View>
  );
};

export default LoadingOrFailed;
