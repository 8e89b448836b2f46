import { Pressable } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { layout } from "../../constants/layout";
import DragGrip from "./DragGrip";

const keyOf = (row) => row.key;
// Until a handle is held, a finger that moves less than this is not taken from the scroll view.
const ACTIVATION_DISTANCE = 12;
// Every mounted row is redrawn when a drag starts, so fewer screens of them are kept than usual.
const MOUNTED_SCREENS = 7;

// A FlatList whose rows get a drag handle. `onDrop(key, distance)` counts in rows.
const DragList = ({ data, renderRow, onDrop, ...list }) => (
  <DraggableFlatList
    {...list}
    data={data}
    keyExtractor={keyOf}
    renderItem={({ item: row, drag }) =>
      renderRow(
        row,
        <Pressable accessible={false} testID="drag-handle" onPressIn={drag}>
          <DragGrip />
        </Pressable>,
      )
    }
    onDragEnd={({ from, to }) => from !== to && onDrop(data[from].key, to - from)}
    activationDistance={ACTIVATION_DISTANCE}
    windowSize={MOUNTED_SCREENS}
    containerStyle={layout.fill}
  />
);

export default DragList;
