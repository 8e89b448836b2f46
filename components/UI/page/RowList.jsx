import { weakMapMemoize } from "@reduxjs/toolkit";
import { memo, useLayoutEffect, useState, useSyncExternalStore } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import { createObservable } from "../../../util/observable";

const BARS_HEIGHT = 130;

const drawn = weakMapMemoize((renderRow, row) => renderRow(row));

// Without an `index`, it is the header.
const Cell = memo(function Cell({ content, index }) {
  return useSyncExternalStore(content.subscribe, () => {
    const { rows, renderRow, header } = content.get();
    return index === undefined ? header : drawn(renderRow, rows[index]);
  });
});

// The props of a FlatList whose cells follow `content`, for as long as the keys stay the same.
const cellsOf = (keys, first) => {
  const content = createObservable(first);
  const renderItem = ({ index }) => <Cell content={content} index={index} />;
  const header = first.header && <Cell content={content} />;
  return { content, props: { data: keys, renderItem, ListHeaderComponent: header } };
};

// A FlatList in which a change to a row or to the header redraws that alone, and not every cell.
// They follow one commit later, which is too late for a text field: keep those out of it.
// It draws one screen and `extraRows` at first. `above` is the height of what stands over them.
const RowList = ({
  rows,
  keyOf,
  renderRow,
  header,
  rowHeight,
  above = 0,
  extraRows = 0,
  ...list
}) => {
  const { height } = useWindowDimensions();
  const screenful = Math.max(3, Math.ceil((height - BARS_HEIGHT - above) / rowHeight));
  const keys = rows.map(keyOf);
  const start = () => cellsOf(keys, { rows, renderRow, header });
  const [{ content, props }, setCells] = useState(start);
  if (keys.length !== props.data.length || keys.some((key, at) => key !== props.data[at])) {
    setCells(start());
  }

  useLayoutEffect(
    () => content.set({ rows, renderRow, header }),
    [content, rows, renderRow, header],
  );

  return (
    <FlatList
      {...props}
      keyExtractor={String}
      strictMode
      initialNumToRender={screenful + extraRows}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      {...list}
    />
  );
};

export default RowList;
