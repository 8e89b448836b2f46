import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import SortableRows from "./SortableRows";
import { useGradualSections } from "./useGradualSections";

// The browser's twin: there, draggable-flatlist drops rows in the wrong place after a scroll.
const SortableList = ({ sections, header, renderRow, onMove, focusId }) => {
  const scroller = useRef(null);
  const mounted = useGradualSections(sections);
  const focusMounted = mounted.some(({ ids }) => ids.includes(focusId));

  useEffect(() => {
    if (!focusMounted) return;
    const row = scroller.current.querySelector(`[data-row="${CSS.escape(focusId)}"]`);
    row?.scrollIntoView({ block: "center" });
  }, [focusId, focusMounted]);

  return (
    <ScrollView ref={scroller} style={layout.fill} contentContainerStyle={styles.content}>
      {header}
      {mounted.map(({ key, ids, header: heading }) => (
        <View key={key}>
          {heading}
          <SortableRows ids={ids} renderRow={renderRow} onMove={onMove} />
        </View>
      ))}
    </ScrollView>
  );
};

export default SortableList;

const styles = StyleSheet.create({ content: { padding: space.lg } });
