import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ArrowDown, ArrowUp, Pencil, Trash } from "../../constants/icons";
import { useFeedback } from "../../hooks/useFeedback";
import { useMenu } from "../UI/overlay/useMenu";
import ItemRow from "./ItemRow";
import SortableList from "./SortableList";

// The checklist of a release or a template. `actions` is { press, edit, move, remove }, memoized.
const ItemList = ({ sections, header, selectItems, actions, readOnly, focusId }) => {
  const { t } = useTranslation();
  const { report } = useFeedback();
  const showMenu = useMenu();

  const openMenu = useCallback(
    (item) => {
      const { ids } = sections.find((section) => section.ids.includes(item.id));
      const index = ids.indexOf(item.id);
      const step = (icon, label, to) =>
        to in ids && { icon, label, run: () => actions.move(item.id, to) };
      return showMenu(item.title, [
        { icon: Pencil, label: t("common.edit"), run: () => actions.edit(item) },
        step(ArrowUp, t("item.moveUp"), index - 1),
        step(ArrowDown, t("item.moveDown"), index + 1),
        { icon: Trash, label: t("common.delete"), danger: true, run: () => actions.remove(item) },
      ]);
    },
    [actions, sections, showMenu, t],
  );

  const renderRow = useCallback(
    (id, handle) => (
      <ItemRow
        id={id}
        selectItems={selectItems}
        handle={handle}
        highlighted={id === focusId}
        readOnly={readOnly}
        onPress={actions.press}
        onMenu={openMenu}
      />
    ),
    [actions, focusId, openMenu, readOnly, selectItems],
  );

  return (
    <SortableList
      sections={sections}
      header={header}
      renderRow={renderRow}
      focusId={focusId}
      onMove={(id, index) => report(() => actions.move(id, index))}
    />
  );
};

export default ItemList;
