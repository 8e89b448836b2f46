import { AlertCircle } from "../../constants/icons";
import { useWords } from "../../hooks/useWords";
import EmptyState from "../UI/page/EmptyState";
import PageScroll from "../UI/page/PageScroll";
import Screen from "../UI/page/Screen";

// Says why the app cannot go on, and offers to try again.
const FailureScreen = ({ cause, onRetry }) => {
  const t = useWords();
  return (
    <Screen title={t("app.name")}>
      <PageScroll>
        <EmptyState
          icon={AlertCircle}
          title={t(`failure.${cause}.title`)}
          text={t(`failure.${cause}.text`)}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      </PageScroll>
    </Screen>
  );
};

export default FailureScreen;
