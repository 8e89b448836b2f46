import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { useDispatch } from "react-redux";
import { ListChecks } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { useList } from "../../hooks/useList";
import { makeId } from "../../store";
import EmptyState from "../UI/page/EmptyState";
import FloatingButton from "../UI/page/FloatingButton";
import LoadingOrFailed from "../UI/page/LoadingOrFailed";
import TabScreen from "../UI/page/TabScreen";
import TemplateCard from "./TemplateCard";

// The reusable checklists.
const TemplateList = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { rows, failed, retry } = useList("templates");
  // The editor starts a new template for an id that has none yet.
  const create = {
    label: t("templates.new"),
    onPress: () => router.push(`/template/${dispatch(makeId())}`),
  };
  return (
    <TabScreen title={t("table.templates")}>
      {!rows || failed ? (
        <LoadingOrFailed failed={failed} retry={retry} />
      ) : (
        <FlatList
          data={rows}
          keyExtractor={({ template }) => template.id}
          renderItem={({ item }) => <TemplateCard record={item} />}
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
