import { useCallback, useDeferredValue, useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { space } from "../../../constants/tokens";
import { resultOfPaste } from "../../../util/paste";
import { listRowsOf } from "../../../util/paste/listRows";
import { withMark, withPostFrom } from "../../../util/paste/marks";
import PasteFields from "./PasteFields";
import PreviewCell from "./PreviewCell";

// The text to paste, over a live preview in which any guess can be put right.
const PasteEditor = ({ typed, set, leftOutVisits }) => {
  // Typing never waits for the preview.
  const values = useDeferredValue(typed);
  const result = resultOfPaste(values);

  // The keyboard covers the list without shrinking it, so the list's end needs that much room.
  const keyboardHeight = useKeyboardState(({ height }) => height);

  // One handler for good, or every row would be drawn again at each change.
  const mark = useCallback(
    (lineNumbers, change) => set("marks", (marks) => withMark(marks, lineNumbers, change)),
    [set],
  );
  const postFrom = (at) => set("marks", (marks) => withPostFrom(marks, result.sections, at));

  // Left out comes up under the text when asked for, since the end of a long list is not drawn yet.
  const list = useRef(null);
  useEffect(() => {
    if (leftOutVisits > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [leftOutVisits]);

  return (
    <FlatList
      ref={list}
      data={listRowsOf(result, values.marks, leftOutVisits > 0)}
      renderItem={({ item: { key, offersPostFromHere, ...row } }) => (
        <PreviewCell
          {...row}
          fixedPhase={values.fixedPhase}
          onMark={mark}
          onPostFrom={offersPostFromHere && !values.fixedPhase && postFrom}
        />
      )}
      ListHeaderComponent={<PasteFields typed={typed} set={set} result={result} />}
      ListHeaderComponentStyle={styles.fields}
      initialNumToRender={10}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: space.lg, paddingBottom: space.lg + keyboardHeight }}
    />
  );
};

export default PasteEditor;

const styles = StyleSheet.create({ fields: { marginBottom: space.md } });
