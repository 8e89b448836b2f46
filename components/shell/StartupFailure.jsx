import { reloadAppAsync } from "expo";
import { useTranslation } from "react-i18next";
import { Database } from "../../constants/icons";
import EmptyState from "../UI/page/EmptyState";
import PageScroll from "../UI/page/PageScroll";
import Screen from "../UI/page/Screen";

const causeOf = (error) => {
  if (error.code === "newerDatabase") return "newer";
  // A browser lends the database file to one tab at a time.
  return /Access ?Handle/i.test(error.message) ? "otherTab" : "unreadable";
};

// Shown when the database will not open. Nothing here touches the file.
const StartupFailure = ({ error }) => {
  const { t } = useTranslation();
  const cause = causeOf(error);
  return (
    <Screen title={t("app.name")}>
      <PageScroll>
        <EmptyState
          icon={Database}
          title={t(`startup.${cause}.title`)}
          text={t(`startup.${cause}.text`)}
          action={{ label: t("common.retry"), onPress: () => reloadAppAsync() }}
        />
      </PageScroll>
    </Screen>
  );
};

export default StartupFailure;
