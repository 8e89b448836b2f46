import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Rocket, Search } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { usePagedList } from "../../hooks/useList";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import { cardOf } from "../../rules/cards";
import { filterCleared } from "../../store/filter";
import EmptyState from "../UI/page/EmptyState";
import FloatingButton from "../UI/page/FloatingButton";
import LoadingOrFailed from "../UI/page/LoadingOrFailed";
import RowList from "../UI/page/RowList";
import TabScreen from "../UI/page/TabScreen";
import ReleaseCard from "./ReleaseCard";
import ReleaseFilter from "./ReleaseFilter";
import { newReleaseAction } from "./routes";

const [CARD_HEIGHT, FILTER_HEIGHT] = [130, 110];
const keyOf = ({ release }) => release.id;

// All releases, newest scheduled first, read a page at a time.
const ReleaseList = () => {
  const t = useWords();
  const dispatch = useDispatch();
  const list = useRef(null);
  const now = useNow();

  const filter = useSelector((state) => state.filter);
  const { rows, loadMore, ...load } = usePagedList("releases", filter);
  const filtered = !!filter.search || !!filter.stage;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const renderRow = (outline) => <ReleaseCard card={cardOf(outline, now)} />;
  const clearFilter = () => dispatch(filterCleared());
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
      <ReleaseFilter {...filter} />
      {!rows || load.failed ? (
        <LoadingOrFailed {...load} />
      ) : (
        <RowList
          ref={list}
          rows={rows}
          keyOf={keyOf}
          renderRow={renderRow}
          rowHeight={CARD_HEIGHT}
          above={FILTER_HEIGHT}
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
