import { useCallback, useRef } from "react";
import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { TAP_TARGET } from "../../../constants/tokens";

import { useWords } from "../../../hooks/useWords";
import { isComplete } from "../../../rules/stages";
import { localDayOf } from "../../../util/time";
import AddItemButtons from "../../items/AddItemButtons";
import ItemRow from "../../items/ItemRow";
import { useNewItem } from "../../items/useNewItem";
import AppButton from "../../UI/AppButton";
import RowList from "../../UI/page/RowList";
import ReleaseNotices from "../ReleaseNotices";
import ReleaseSummary from "../ReleaseSummary";
import { releasePath } from "../routes";
import ChecklistFilter from "./ChecklistFilter";
import { keyOfRow } from "./checklistRows";
import EmptyChecklist from "./EmptyChecklist";
import FoldingHeader from "./FoldingHeader";
import PhaseHeader from "./PhaseHeader";
import Spotlight from "./Spotlight";
import { useChecklistView } from "./useChecklistView";
import { useItemActions } from "./useItemActions";

const ADD_ROW = { key: "add row" };
const EARLIER_ROW = { key: "earlier row" };
const ABOVE_ROWS = 150;

// The release's items, under a filter that stays in reach. `targetId` is scrolled into view.
const ChecklistSegment = ({ record, now, targetId, onTarget, onTargetSeen, onOrganize }) => {
  const t = useWords();
  const { items, release } = record;
  const { id } = release;
  const list = useRef(null);
  const readOnly = isComplete(record);
  const today = localDayOf(now);

  const { rows, rowsToTarget, filter, skipped, choose, fold } = useChecklistView(
    items,
    targetId,
    onTargetSeen,
  );
  const { onPress, onMenu } = useItemActions(id, readOnly);
  useNewItem(items, onTarget);

  const renderRow = useCallback(
    ({ key, ...row }) => {
      if (row.item) {
        return (
          <ItemRow {...row} today={today} onPress={onPress} onMenu={onMenu}>
            {row.item.id === targetId && <Spotlight list={list} onSeen={onTargetSeen} />}
          </ItemRow>
        );
      }
      if (row.phase) return <PhaseHeader {...row} />;
      if (row.label) return <FoldingHeader {...row} id={key} onFold={fold} />;
      if (key === EARLIER_ROW.key) {
        return (
          <AppButton look="plain" label={t("item.showEarlier")} onPress={() => choose("all")} />
        );
      }
      return (
        <AddItemButtons addRoute={releasePath(id, "item")} pasteRoute={releasePath(id, "paste")} />
      );
    },
    [choose, fold, id, onMenu, onPress, onTargetSeen, t, targetId, today],
  );

  const addRow = readOnly ? [] : [ADD_ROW];
  return (
    <>
      {items.length > 0 && (
        <ChecklistFilter
          list={list}
          items={items}
          filter={filter}
          onChoose={choose}
          onOrganize={!readOnly && onOrganize}
        />
      )}
      <RowList
        ref={list}
        rows={items.length > 0 ? addRow.concat(skipped > 0 ? EARLIER_ROW : [], rows) : addRow}
        keyOf={keyOfRow}
        renderRow={renderRow}
        rowHeight={TAP_TARGET}
        above={ABOVE_ROWS}
        extraRows={rowsToTarget}
        removeClippedSubviews={false}
        header={
          <View style={layout.stack}>
            <ReleaseSummary record={record} now={now} />
            <ReleaseNotices record={record} now={now} />
            {items.length === 0 && <EmptyChecklist />}
          </View>
        }
        contentContainerStyle={layout.segment}
      />
    </>
  );
};

export default ChecklistSegment;
