import { weakMapMemoize } from "@reduxjs/toolkit";
import { StyleSheet } from "react-native";
import { colors, space } from "./tokens";

// One style for each colour, since a style written inline is worked out anew at every draw.
export const inkOf = weakMapMemoize((color) => StyleSheet.create({ ink: { color } }).ink);
export const fillOf = weakMapMemoize(
  (backgroundColor, borderColor) =>
    StyleSheet.create({ fill: { backgroundColor, borderColor } }).fill,
);

// Arrangements that most views share.
export const layout = StyleSheet.create({
  // Without minWidth, a browser keeps text as wide as its longest word.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  page: { flex: 1, backgroundColor: colors.page },
  // On a tablet or at a desk, lines keep a length that can be read.
  column: { flex: 1, width: "100%", maxWidth: 640, marginHorizontal: "auto" },
  content: { padding: space.lg, gap: space.lg },
  // Leaves the last card clear of the floating button.
  cardList: { padding: space.lg, paddingBottom: 96, gap: space.sm },
  // Release Detail gives its rows a narrower gutter, so that titles have the room.
  // Its end clears the home indicator when no bar stands under it.
  segment: { padding: space.md, paddingBottom: 48 },
  slice: {
    flexDirection: "column",
    alignItems: "stretch",
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  stack: { gap: space.sm },
  fields: { gap: space.lg },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  // Buttons share a line, and take a line each when their labels need it.
  share: { flexGrow: 1 },
});
