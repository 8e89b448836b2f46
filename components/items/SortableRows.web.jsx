import { useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import SortableJS from "sortablejs";
import SortableRow from "./SortableRow";

const OPTIONS = {
  handle: "[data-handle]",
  direction: "vertical",
  // The browser's own drag and drop needs a long press on a touch screen.
  forceFallback: true,
  fallbackOnBody: true,
  scrollSensitivity: 60,
};
// The animation measures every row of the section at each step of a drag.
const MOST_ROWS_ANIMATED = 100;

// One section of the browser's SortableList.
const SortableRows = ({ ids, renderRow, onMove }) => {
  const container = useRef(null);
  const [liftedId, setLiftedId] = useState(null);
  // The dropped order stays on show while it is saved, and springs back if it is not.
  const [dropped, setDropped] = useState(null);
  const order = dropped ?? ids;
  const animation = ids.length > MOST_ROWS_ANIMATED ? 0 : 150;

  const drop = useEffectEvent(async ({ item, from, oldIndex, newIndex, originalEvent }) => {
    // The library has moved the element. It goes back, since the order is React's to change.
    item.remove();
    from.insertBefore(item, from.children[oldIndex] ?? null);
    setLiftedId(null);
    if (oldIndex === newIndex || !originalEvent || originalEvent.type.endsWith("cancel")) return;
    const id = item.dataset.row;
    const moved = order.filter((other) => other !== id).toSpliced(newIndex, 0, id);
    setDropped(moved);
    await onMove(id, newIndex);
    setDropped((latest) => (latest === moved ? null : latest));
  });

  useEffect(() => {
    const sortable = SortableJS.create(container.current, {
      ...OPTIONS,
      animation,
      onStart: ({ item }) => setLiftedId(item.dataset.row),
      onEnd: (event) => drop(event),
    });
    return () => sortable.destroy();
  }, [animation]);

  return (
    <View ref={container}>
      {order.map((id) => (
        <SortableRow key={id} id={id} lifted={id === liftedId} renderRow={renderRow} />
      ))}
    </View>
  );
};

export default SortableRows;
