import { memo } from "react";
import { StyleSheet, View } from "react-native";
import DragGrip from "./DragGrip";

const HANDLE = (
  <View testID="drag-handle" dataSet={{ handle: true }}>
    <DragGrip />
  </View>
);

// One row of the browser's SortableList. It is not redrawn as later rows are mounted.
const SortableRow = ({ id, lifted, renderRow }) => (
  <View dataSet={{ row: id }} style={[styles.row, lifted && styles.lifted]}>
    {renderRow(id, HANDLE)}
  </View>
);

export default memo(SortableRow);

const styles = StyleSheet.create({
  // The list is not virtualized, so the browser is told to skip the rows that are out of sight.
  row: { contentVisibility: "auto", containIntrinsicSize: "auto 60px", overflowClipMargin: 4 },
  // A copy follows the finger, and the row itself marks where it would land.
  lifted: { opacity: 0.3 },
});
