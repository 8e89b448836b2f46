import { useWindowDimensions } from "react-native";

const BARS_HEIGHT = 130;

// The props that make a list draw one screen of rows at first, and two more each way afterwards.
// `above` is the height of what scrolls in over its first row.
export const useScreenful = (rowHeight, above = 0) => {
  const { height } = useWindowDimensions();
  const rows = Math.max(3, Math.ceil((height - BARS_HEIGHT - above) / rowHeight));
  return { initialNumToRender: rows, maxToRenderPerBatch: rows, windowSize: 5 };
};
