import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";

const INDENT = 20;
const BOX_AND_GAP = 32;
const DEPTHS = [0, 1, 2, 3];

const body = (depth) => ({
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  gap: 10,
  paddingLeft: space.md + depth * INDENT,
  paddingVertical: space.sm,
});

// The box and the text of an item's row, by its depth.
export const rowBody = StyleSheet.create({ ...DEPTHS.map(body) });

// Drawn up into the body's padding, so that a tap near its first line never ticks.
const details = (depth) => ({
  gap: 2,
  marginTop: -space.sm,
  paddingLeft: space.md + depth * INDENT + BOX_AND_GAP,
  paddingBottom: space.sm,
});

export const rowDetails = StyleSheet.create({ ...DEPTHS.map(details) });
