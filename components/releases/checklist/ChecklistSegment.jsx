import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../../constants/layout";
import { TAP_TARGET } from "../../../constants/tokens";
import { useLatest } from "../../../hooks/useLatest";
import { itemName } from "../../../rules/sections";
import { isComplete } from "../../../rules/stages";
import { localDayOf } from "../../../util/time";
import AddItemButtons from "../../items/AddItemButtons";
import EarlierButton from "../../items/EarlierButton";
import ItemRow from "../../items/ItemRow";
import { useNewItem } from "../../items/useNewItem";
import { EARLIER_ROW, useScrollToRow } from "../../items/useScrollToRow";
import RowList from "../../UI/page/RowList";
import ReleaseNotices from "../ReleaseNotices";
import ReleaseSummary from "../ReleaseSummary";
import { releasePath } from "../routes";
import ChecklistFilter from "./ChecklistFilter";
import EmptyChecklist from "./EmptyChecklist";
import FoldingHeader from "./FoldingHeader";
import PhaseHeader from "./PhaseHeader";
import Spotlight from "./Spotlight";
import { useChecklistView } from "./useChecklistView";
import { useItemActions } from "./useItemActions";

const ABOVE_ROWS = 250;
const ROWS_UNDER_TARGET = 6;

// The release's items, under a filter that stays in reach. `targetId` is scrolled into view.
// `onOrganize` gets the key of the row at the top, once the list has been scrolled.
const ChecklistSegment = ({ record, now, visit, targetId, onTarget, onTargetSeen, onOrganize }) => {
  const { items, release } = record;
  const readOnly = isComplete(record);
  const today = localDayOf(now);
  const view = useChecklistView(record, visit, targetId);
  const { rows, rowsToTarget, showTop, list } = useScrollToRow(view.rows, view.reachedId);
  const actions = useItemActions(record, { isShown: view.isShown });
  useNewItem(items, onTarget);

  const topKey = useRef(undefined);
  const noteTopRow = useLatest(({ viewableItems }) => {
    const top = viewableItems.find(({ item }) => item !== EARLIER_ROW);
    topKey.current = top?.index > 0 ? top.key : undefined;
  });
  const choose = (filter) => {
    onTargetSeen();
    view.choose(filter);
    showTop();
  };

  const renderRow = ({ key, parentHidden, ...row }) => {
    if (key === EARLIER_ROW.key) return <EarlierButton onPress={showTop} />;
    if (row.phase) return <PhaseHeader {...row} id={key} onFold={view.fold} />;
    if (row.label) return <FoldingHeader {...row} id={key} onFold={view.fold} />;
    const name = parentHidden ? itemName(items, row.item) : undefined;
    return (
      <ItemRow {...row} {...actions} name={name} today={today} step={view.stepIds.has(key)}>
        {key === targetId && <Spotlight onSeen={onTargetSeen} />}
      </ItemRow>
    );
  };
  const header = (
    <View style={layout.stack}>
      <ReleaseSummary record={record} now={now} />
      <ReleaseNotices record={record} now={now} />
      {items.length === 0 && <EmptyChecklist />}
      {!readOnly && (
        <AddItemButtons
          addRoute={releasePath(release.id, "item")}
          pasteRoute={releasePath(release.id, "paste")}
        />
      )}
    </View>
  );

  return (
    <>
      {items.length > 0 && (
        <ChecklistFilter
          items={items}
          filter={view.filter}
          onChoose={choose}
          onOrganize={!readOnly && (() => onOrganize(topKey.current))}
        />
      )}
      <RowList
        {...list}
        rows={items.length > 0 ? rows : []}
        renderRow={renderRow}
        rowHeight={TAP_TARGET}
        above={ABOVE_ROWS}
        atLeast={rowsToTarget + ROWS_UNDER_TARGET}
        onViewableItemsChanged={noteTopRow}
        header={header}
        contentContainerStyle={[layout.segment, items.length > 0 && styles.underFilter]}
      />
    </>
  );
};

export default ChecklistSegment;

const styles = StyleSheet.create({ underFilter: { paddingTop: 2 } });
