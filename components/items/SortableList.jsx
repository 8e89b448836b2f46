import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { RevealContext } from "../../hooks/useReveal";
import { dropInSection, flattenSections } from "../../util/sectionRows";
import DragGrip from "./DragGrip";
import { useScrollToRow } from "./useScrollToRow";

const keyOf = (row) => row.key;
// Until a handle is held, a finger that moves less than this is not taken from the scroll view.
const ACTIVATION_DISTANCE = 12;
// Every mounted row is redrawn when a drag starts, so fewer screens of them are kept than usual.
const MOUNTED_SCREENS = 7;

// Rows in `sections` ({ key, ids, header }) that a handle drags within their section.
// `onMove(id, indexInSection)` resolves to whether it was saved. `focusId` is scrolled into view.
const SortableList = ({ sections, header, renderRow, onMove, focusId }) => {
  const { bottom } = useSafeAreaInsets();
  // The dropped order stays on show while it is saved, and springs back if it is not.
  const [dropped, setDropped] = useState(null);
  const rows = dropped?.rows ?? flattenSections(sections);
  const scrolling = useScrollToRow(rows, focusId);
  const showHeader = () => scrolling.ref.current.scrollToOffset({ offset: 0, animated: false });

  const renderItem = ({ item: row, drag }) =>
    row.header ??
    renderRow(
      row.key,
      <Pressable accessible={false} testID="drag-handle" onPressIn={drag}>
        <DragGrip />
      </Pressable>,
    );

  const drop = async ({ from, to }) => {
    const move = dropInSection(rows, from, to);
    if (!move) return;
    setDropped(move);
    await onMove(move.id, move.index);
    setDropped((latest) => (latest === move ? null : latest));
  };

  return (
    <RevealContext value={showHeader}>
      <DraggableFlatList
        {...scrolling}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onDragEnd={drop}
        activationDistance={ACTIVATION_DISTANCE}
        windowSize={MOUNTED_SCREENS}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        containerStyle={layout.fill}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      />
    </RevealContext>
  );
};

export default SortableList;

const styles = StyleSheet.create({ content: { padding: space.lg } });
