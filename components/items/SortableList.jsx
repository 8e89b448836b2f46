import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { dropIndex, flattenSections } from "../../util/sectionRows";
import DragGrip from "./DragGrip";

const keyOf = (row) => row.key;
// Until a handle is held, a finger that moves less than this is not taken from the scroll view.
const ACTIVATION_DISTANCE = 12;

// Rows in `sections` ({ key, ids, header }) that a handle drags within their section.
const SortableList = ({ sections, header, renderRow, onMove, focusId }) => {
  const list = useRef(null);
  const { bottom } = useSafeAreaInsets();
  const stored = useMemo(() => flattenSections(sections), [sections]);
  // The dropped order stays on show while it is saved, and springs back if it is not.
  const [dropped, setDropped] = useState(null);
  const [focusIndex] = useState(() => stored.findIndex(({ key }) => key === focusId));

  useEffect(() => {
    if (focusIndex >= 0) list.current?.scrollToIndex({ index: focusIndex, viewPosition: 0.3 });
  }, [focusIndex]);

  // Rows have no fixed height, so the target must be laid out before it can be scrolled to.
  const retryScroll = ({ index, averageItemLength }) => {
    list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
    setTimeout(() => {
      if (index < list.current?.props.data.length) {
        list.current.scrollToIndex({ index, viewPosition: 0.3 });
      }
    }, 100);
  };

  const renderItem = useCallback(
    ({ item: row, drag }) =>
      row.view ??
      renderRow(
        row.key,
        <Pressable accessible={false} testID="drag-handle" onPressIn={drag}>
          <DragGrip />
        </Pressable>,
      ),
    [renderRow],
  );

  const drop = async ({ data, from, to }) => {
    if (from === to) return;
    setDropped(data);
    await onMove(data[to].key, dropIndex(data, to));
    setDropped(null);
  };

  return (
    <DraggableFlatList
      ref={list}
      data={dropped ?? stored}
      keyExtractor={keyOf}
      renderItem={renderItem}
      onDragEnd={drop}
      onScrollToIndexFailed={retryScroll}
      activationDistance={ACTIVATION_DISTANCE}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.fill}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
    />
  );
};

export default SortableList;

const styles = StyleSheet.create({ content: { padding: space.lg } });
