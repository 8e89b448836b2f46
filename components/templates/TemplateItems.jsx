import { router } from "expo-router";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { useAsk } from "../../hooks/useAsk";
import { useWords } from "../../hooks/useWords";
import { keeping, movedOver, stepsOf } from "../../rules/nesting";
import { withRow } from "../../rules/rows";
import { dropDraftsUnder } from "../../store/drafts";
import ItemRow from "../items/ItemRow";
import SectionHeader from "../items/SectionHeader";
import SortableList from "../items/SortableList";
import { keyedSections, slicesOf } from "../items/slices";
import { useItemSheet } from "../items/useItemSheet";
import { useNewItem } from "../items/useNewItem";
import DangerDialog from "../UI/overlay/DangerDialog";

const rowsOf = (items) =>
  keyedSections(items).flatMap((section) => [
    ...(section.label ? [section] : []),
    ...slicesOf(section).map((slice) => ({ ...slice, section: section.key })),
  ]);

// The items of a template's draft, with their handles always in view.
const TemplateItems = ({ value: items, onChange, keyOf, routeOf, header }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const ask = useAsk();
  const showSheet = useItemSheet();
  const [focusId, setFocusId] = useState(null);
  useNewItem(items, setFocusId);

  const edit = ({ id }) => router.push(routeOf("item", { row: id }));
  const move = (id, index) => onChange(movedOver(items, id, index));
  const remove = async ({ id, title }) => {
    const confirmed = await ask(DangerDialog, {
      title: t("question.deleteItems.title", { count: 1 }),
      text: title,
      confirmLabel: t("question.deleteItems.confirm", { count: 1 }),
    });
    if (!confirmed) return;
    onChange(keeping(items, (item) => item.id !== id));
    dispatch(dropDraftsUnder(keyOf("items", id)));
  };
  const openSheet = (item) =>
    showSheet(item, {
      edit: () => edit(item),
      change: (fields) => onChange(withRow(items, { ...item, ...fields })),
      move: (index) => move(item.id, index),
      steps: stepsOf(items, item.id),
      remove: () => remove(item),
    });

  const renderRow = ({ key, ...row }, handle) =>
    row.label ? (
      <SectionHeader label={row.label} count={row.items.length} />
    ) : (
      <ItemRow {...row} onPress={edit} onMenu={openSheet}>
        {handle}
      </ItemRow>
    );
  return (
    <SortableList
      header={header}
      rows={rowsOf(items)}
      renderRow={renderRow}
      onMove={move}
      targetKey={focusId}
    />
  );
};

export default TemplateItems;
