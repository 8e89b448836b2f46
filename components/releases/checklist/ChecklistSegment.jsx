import { memo, useCallback, useMemo } from "react";
import { View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { layout } from "../../../constants/layout";
import { useAsk } from "../../../hooks/useAsk";
import { selectItemOrder, selectRelease } from "../../../store/records";
import AddItemButtons from "../../items/AddItemButtons";
import ItemForm from "../../items/ItemForm";
import ItemList from "../../items/ItemList";
import ReleaseNotices from "../ReleaseNotices";
import { useReleaseAction } from "../useReleaseAction";
import Overview from "./Overview";
import PhaseHeader from "./PhaseHeader";

// The release's details and its items. It follows only their order, so a tick does not redraw it.
const ChecklistSegment = ({ releaseId, readOnly, focusId }) => {
  const ask = useAsk();
  const perform = useReleaseAction(releaseId);
  const selectItems = useCallback((state) => selectRelease(state, releaseId)?.items, [releaseId]);
  const pre = useSelector((state) => selectItemOrder(selectItems(state), "pre"), shallowEqual);
  const post = useSelector((state) => selectItemOrder(selectItems(state), "post"), shallowEqual);

  const sections = useMemo(
    () =>
      Object.entries({ pre, post }).map(([phase, ids]) => ({
        key: phase,
        ids,
        header: <PhaseHeader phase={phase} selectItems={selectItems} />,
      })),
    [pre, post, selectItems],
  );

  const actions = useMemo(
    () => ({
      press: ({ id }) => perform({ type: "cycleItem", itemId: id }),
      move: (itemId, index) => perform({ type: "moveItem", itemId, index }),
      remove: ({ id }) => perform({ type: "deleteItem", itemId: id }),
      edit: (item) =>
        ask(ItemForm, {
          item,
          onSave: (fields) => perform({ type: "editItem", itemId: item.id, fields }),
        }),
    }),
    [ask, perform],
  );

  const header = (
    <View style={layout.fields}>
      <ReleaseNotices releaseId={releaseId} />
      <Overview releaseId={releaseId} />
      {!readOnly && (
        <AddItemButtons
          onAdd={(fields) => perform({ type: "addItem", fields })}
          onPaste={(items) => perform({ type: "pasteItems", items })}
        />
      )}
    </View>
  );
  return (
    <ItemList
      sections={sections}
      header={header}
      selectItems={selectItems}
      actions={actions}
      readOnly={readOnly}
      focusId={focusId}
    />
  );
};

export default memo(ChecklistSegment);
