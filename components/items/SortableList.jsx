import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../constants/tokens";
import { RevealContext } from "../../hooks/useReveal";
import { withInserted } from "../../rules/collections";
import DragList from "./DragList";
import EarlierButton from "./EarlierButton";
import { EARLIER_ROW, useScrollToRow } from "./useScrollToRow";

const ROWS_ON_SCREEN = 12;

// A list in which a handle drags a row among those of its `section`. Rows with none are headers.
// `onMove(key, indexInSection)` saves a drop, and `targetKey` is scrolled into view.
const SortableList = ({ rows: saved, header, renderRow, onMove, targetKey, roomAbove }) => {
  const { bottom } = useSafeAreaInsets();
  // The dropped order stays on show while it is saved, and springs back if it is not.
  const [dropped, setDropped] = useState(null);
  const allRows = dropped ?? saved;
  const { rows, rowsToTarget, showTop, list } = useScrollToRow(allRows, targetKey, roomAbove);

  // A row that is dropped outside its section goes to the nearer end of it.
  const drop = async (key, distance) => {
    const from = allRows.findIndex((one) => one.key === key);
    const row = allRows[from];
    const sections = allRows.map(({ section }) => section);
    const first = sections.indexOf(row.section);
    const to = Math.min(Math.max(from + distance, first), sections.lastIndexOf(row.section));
    if (to === from) return;
    const moved = withInserted(
      allRows.filter((other) => other !== row),
      to,
      [row],
    );
    setDropped(moved);
    await onMove(key, to - first);
    setDropped((latest) => (latest === moved ? null : latest));
  };

  return (
    <RevealContext value={showTop}>
      <DragList
        {...list}
        data={rows}
        renderRow={(row, handle) =>
          row === EARLIER_ROW ? <EarlierButton onPress={showTop} /> : renderRow(row, handle)
        }
        onDrop={drop}
        ListHeaderComponent={header}
        initialNumToRender={rowsToTarget + ROWS_ON_SCREEN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      />
    </RevealContext>
  );
};

export default SortableList;

const styles = StyleSheet.create({ content: { padding: space.lg } });
