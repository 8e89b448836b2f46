import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

const STEP_MS = 30;
// Rows have no fixed height, so all above a target are laid out to find where it is. Past this
// many that would take seconds, and the list starts just above the target instead.
const MOST_ROWS_ABOVE = 120;
const ROWS_KEPT_ABOVE = 12;

export const EARLIER_ROW = { key: "earlier rows" };

const indexIn = (rows, key) => rows.findIndex((row) => row.key === key);

// Brings a FlatList's row into view when `targetKey` changes to it. Gives the `rows` to draw, in
// which EARLIER_ROW stands for any that are left off, and the `list`'s props.
// `roomAbove` is the share of the window that is left over the row.
export const useScrollToRow = (allRows, targetKey, roomAbove = 0.4) => {
  const viewOffset = useWindowDimensions().height * roomAbove;
  const list = useRef(null);
  const [start, setStart] = useState({});
  const place = targetKey ? indexIn(allRows, targetKey) : -1;
  if (start.targetKey !== targetKey) {
    const near = place > MOST_ROWS_ABOVE ? allRows[place - ROWS_KEPT_ABOVE].key : null;
    setStart({ targetKey, key: place < 0 ? start.key : near });
  }
  const skipped = start.key ? indexIn(allRows, start.key) : 0;
  const rows = skipped > 0 ? [EARLIER_ROW, ...allRows.slice(skipped)] : allRows;
  const index = place < 0 ? -1 : indexIn(rows, targetKey);

  // It is tried again until the rows above it have been laid out.
  const timer = useRef(null);
  const fellShort = useRef(false);
  const step = useEffectEvent(() => {
    fellShort.current = false;
    if (index >= 0) list.current?.scrollToIndex({ index, viewOffset, animated: false });
    if (!fellShort.current) clearInterval(timer.current);
  });
  useEffect(() => {
    if (!targetKey) return undefined;
    timer.current = setInterval(() => step(), STEP_MS);
    return () => clearInterval(timer.current);
  }, [targetKey]);

  return {
    rows,
    rowsToTarget: index + 1,
    showTop: () => {
      clearInterval(timer.current);
      setStart({ targetKey });
      list.current.scrollToOffset({ offset: 0, animated: false });
    },
    list: {
      ref: list,
      onScrollToIndexFailed: ({ highestMeasuredFrameIndex }) => {
        fellShort.current = true;
        list.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      },
      // The user's own scrolling ends the approach.
      onScrollBeginDrag: () => clearInterval(timer.current),
    },
  };
};
