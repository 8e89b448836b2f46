import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import DragGrip from "./DragGrip";

const ROWS_A_TURN = 15;
const HANDLE = (
  <Sortable.Handle>
    <View testID="drag-handle">
      <DragGrip />
    </View>
  </Sortable.Handle>
);

// The browser's twin: there, draggable-flatlist drops rows in the wrong place after a scroll.
const SortableList = ({ sections, header, renderRow, onMove, focusId }) => {
  const scroller = useAnimatedRef();
  // A long list mounts a few rows at a time, so that its top shows and takes taps at once.
  const [limit, setLimit] = useState(focusId ? Infinity : ROWS_A_TURN);
  const longest = Math.max(...sections.map(({ ids }) => ids.length));
  useEffect(() => {
    if (limit >= longest) return undefined;
    const timer = setTimeout(() => setLimit(limit + ROWS_A_TURN), 30);
    return () => clearTimeout(timer);
  }, [limit, longest]);

  const renderItem = useCallback(
    ({ item: id }) => (
      <View id={`row-${id}`} style={styles.row}>
        {renderRow(id, HANDLE)}
      </View>
    ),
    [renderRow],
  );

  useEffect(() => {
    document.getElementById(`row-${focusId}`)?.scrollIntoView({ block: "center" });
  }, [focusId]);

  // The grid keeps the dropped order by itself, so it is made anew when that was not saved.
  const [failedDrops, setFailedDrops] = useState(0);
  const drop = async ({ key, toIndex }) => {
    if (!(await onMove(key, toIndex))) setFailedDrops((count) => count + 1);
  };

  return (
    <Animated.ScrollView ref={scroller} style={layout.fill} contentContainerStyle={styles.content}>
      {header}
      {sections.map((section) => (
        <View key={section.key}>
          {section.header}
          <Sortable.Grid
            key={failedDrops}
            customHandle
            data={section.ids.slice(0, limit)}
            renderItem={renderItem}
            scrollableRef={scroller}
            dragActivationDelay={0}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            onDragEnd={drop}
          />
        </View>
      ))}
    </Animated.ScrollView>
  );
};

export default SortableList;

const styles = StyleSheet.create({
  content: { padding: space.lg },
  // This list is not virtualized, so the browser is told to skip the rows that are out of sight.
  row: { contentVisibility: "auto", containIntrinsicSize: "auto 78px", overflowClipMargin: 4 },
});
