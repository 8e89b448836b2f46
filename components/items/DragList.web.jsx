import { useEffect, useEffectEvent } from "react";
import { FlatList, View } from "react-native";
import SortableJS from "sortablejs";
import DragGrip from "./DragGrip";

const HANDLE = (
  <View testID="drag-handle" dataSet={{ handle: true }}>
    <DragGrip />
  </View>
);

const OPTIONS = {
  draggable: "[data-row]",
  handle: "[data-handle]",
  direction: "vertical",
  // The browser's own drag and drop needs a long press on a touch screen.
  forceFallback: true,
  fallbackOnBody: true,
  scrollSensitivity: 60,
  // A copy follows the finger, and the row itself marks where it would land.
  onStart: ({ item }) => item.style.setProperty("opacity", 0.3),
  onMove: ({ dragged, related }) => dragged.dataset.section === related.dataset.section,
};

const Cell = ({ item: { key, section }, onLayout, children }) => (
  <View dataSet={section && { row: key, section }} onLayout={onLayout}>
    {children}
  </View>
);

// The browser's twin: there, draggable-flatlist drops rows in the wrong place after a scroll.
const DragList = ({ ref, renderRow, onDrop, ...list }) => {
  const drop = useEffectEvent(({ item, from, oldIndex, newIndex, originalEvent }) => {
    // The library has moved the element. It goes back, since the order is React's to change.
    item.remove();
    from.insertBefore(item, from.children[oldIndex] ?? null);
    item.style.removeProperty("opacity");
    const cancelled = !originalEvent || originalEvent.type.endsWith("cancel");
    if (!cancelled) onDrop(item.dataset.row, newIndex - oldIndex);
  });

  useEffect(() => {
    const cells = ref.current.getNativeScrollRef().getInnerViewRef();
    const sortable = SortableJS.create(cells, { ...OPTIONS, onEnd: (event) => drop(event) });
    return () => sortable.destroy();
  }, [ref]);

  return (
    <FlatList
      {...list}
      ref={ref}
      renderItem={({ item: row }) => renderRow(row, HANDLE)}
      CellRendererComponent={Cell}
      // Rows are still drawn only as the scroll nears them, but none goes from under a drag.
      disableVirtualization
    />
  );
};

export default DragList;
