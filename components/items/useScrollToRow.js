import { useEffect, useEffectEvent, useRef } from "react";

const STEP_MS = 50;

// Brings a FlatList's row into view when `key` changes to it. Returns props for that list.
// Rows have no fixed height, so a far one is reached in steps, as those before it are laid out.
export const useScrollToRow = (rows, key) => {
  const list = useRef(null);
  const timer = useRef(null);
  const fellShort = useRef(false);
  const index = rows.findIndex((row) => row.key === key);
  const present = index >= 0;

  const step = useEffectEvent(() => {
    fellShort.current = false;
    if (present) list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    if (!fellShort.current) clearInterval(timer.current);
  });

  useEffect(() => {
    if (!present) return undefined;
    timer.current = setInterval(() => step(), STEP_MS);
    return () => clearInterval(timer.current);
  }, [key, present]);

  return {
    ref: list,
    onScrollToIndexFailed: ({ highestMeasuredFrameIndex }) => {
      fellShort.current = true;
      list.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
    },
    // The user's own scrolling ends the approach.
    onScrollBeginDrag: () => clearInterval(timer.current),
  };
};
