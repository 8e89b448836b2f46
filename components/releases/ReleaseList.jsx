import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Rocket, Search } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { useList } from "../../hooks/useList";
import { searchTyped, stageChosen } from "../../store/lists";
import EmptyState from "../UI/page/EmptyState";
import FloatingButton from "../UI/page/FloatingButton";
import LoadingOrFailed from "../UI/page/LoadingOrFailed";
import TabScreen from "../UI/page/TabScreen";
import { newReleaseAction } from "./newRelease";
import ReleaseCard from "./ReleaseCard";
import ReleaseFilter from "./ReleaseFilter";

const keyOf = ({ release }) => release.id;
const renderCard = ({ item }) => <ReleaseCard record={item} />;

// All releases, newest scheduled first, read a page at a time.
const ReleaseList = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const search = useSelector((state) => state.lists.search);
  const stage = useSelector((state) => state.lists.stage);
  const query = useMemo(() => ({ search, stage }), [search, stage]);
  const { rows, loadMore, ...load } = useList("releases", query);
  const filtered = !!search || !!stage;

  const clearFilter = () => {
    dispatch(searchTyped(""));
    dispatch(stageChosen(null));
  };
  const empty = filtered ? (
    <EmptyState
      icon={Search}
      title={t("releases.noMatchTitle")}
      text={t("releases.noMatchText")}
      action={{ label: t("releases.showAll"), onPress: clearFilter }}
    />
  ) : (
    <EmptyState
      icon={Rocket}
      title={t("releases.emptyTitle")}
      text={t("releases.emptyText")}
      action={newReleaseAction(t)}
    />
  );

  return (
    <TabScreen title={t("table.releases")}>
      <ReleaseFilter search={search} stage={stage} />
      {!rows || load.failed ? (
        <LoadingOrFailed {...load} />
      ) : (
        <FlatList
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderCard}
          ListEmptyComponent={empty}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.cardList, styles.list]}
        />
      )}
      {(filtered || rows?.length > 0) && <FloatingButton {...newReleaseAction(t)} />}
    </TabScreen>
  );
};

export default ReleaseList;

const styles = StyleSheet.create({ list: { paddingTop: space.xs } });
