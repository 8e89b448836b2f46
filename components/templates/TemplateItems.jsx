import { router } from "expo-router";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { useAsk } from "../../hooks/useAsk";
import { useWords } from "../../hooks/useWords";
import { withoutRow, withRow } from "../../rules/rows";
import { movedInSection } from "../../rules/sections";
import { dropDraftsUnder } from "../../store/drafts";
import ItemRow from "../items/ItemRow";
import SectionHeader from "../items/SectionHeader";
import SortableList from "../items/SortableList";
import { keyedSections, slicesById } from "../items/slices";
import { useItemSheet } from "../items/useItemSheet";
import { useNewItem } from "../items/useNewItem";
import DangerDialog from "../UI/overlay/DangerDialog";

// The items of a template's draft, with their handles always in view.
const TemplateItems = ({ value: items, onChange, keyOf, routeOf, header }) => {
  const t = useWords();
  const dispatch = useDispatch();
  const ask = useAsk();
  const showSheet = useItemSheet();
  const [focusId, setFocusId] = useState(null);
  useNewItem(items, setFocusId);

  const edit = ({ id }) => router.push(routeOf("item", { row: id }));
  const move = async (id, index) => {
    onChange(movedInSection(items, id, index));
    return true;
  };
  const remove = async ({ id, title }) => {
    const confirmed = await ask(DangerDialog, {
      title: t("question.deleteItems.title", { count: 1 }),
      text: title,
      confirmLabel: t("question.deleteItems.confirm", { count: 1 }),
    });
    if (!confirmed) return;
    onChange(withoutRow(items, id));
    dispatch(dropDraftsUnder(keyOf("items", id)));
  };
  const openSheet = (item) =>
    showSheet(item, items, {
      edit: () => edit(item),
      change: (fields) => onChange(withRow(items, { ...item, ...fields })),
      move: (index) => move(item.id, index),
      remove: () => remove(item),
    });

  const sections = keyedSections(items);
  const slices = slicesById(sections);
  return (
    <SortableList
      header={header}
      sections={sections.map(({ key, label, items: own }) => ({
        key,
        ids: own.map(({ id }) => id),
        header: <>{label && <SectionHeader label={label} count={own.length} />}</>,
      }))}
      renderRow={(id, handle) =>
        slices.has(id) && (
          <ItemRow {...slices.get(id)} onPress={edit} onMenu={openSheet}>
            {handle}
          </ItemRow>
        )
      }
      onMove={move}
      focusId={focusId}
    />
  );
};

export default TemplateItems;
