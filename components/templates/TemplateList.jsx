import { router } from "expo-router";
import { FlatList } from "react-native";
import { ListChecks } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { useList } from "../../hooks/useList";
import { useWords } from "../../hooks/useWords";
import { withDistinctLabels } from "../../rules/templates";
import EmptyState from "../UI/page/EmptyState";
import FloatingButton from "../UI/page/FloatingButton";
import LoadingOrFailed from "../UI/page/LoadingOrFailed";
import TabScreen from "../UI/page/TabScreen";
import TemplateCard from "./TemplateCard";

// The reusable checklists.
const TemplateList = () => {
  const t = useWords();
  const { rows, failed, retry } = useList("templates");
  const create = { label: t("templates.new"), onPress: () => router.push("/template") };
  return (
    <TabScreen title={t("table.templates")}>
      {!rows || failed ? (
        <LoadingOrFailed failed={failed} retry={retry} />
      ) : (
        <FlatList
          data={withDistinctLabels(rows)}
          renderItem={({ item }) => <TemplateCard template={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={ListChecks}
              title={t("templates.emptyTitle")}
              text={t("templates.emptyText")}
              action={create}
            />
          }
          contentContainerStyle={layout.cardList}
        />
      )}
      {rows?.length > 0 && <FloatingButton {...create} />}
    </TabScreen>
  );
};

export default TemplateList;
