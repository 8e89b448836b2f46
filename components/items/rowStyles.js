import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";

const INDENT = 20;

const body = (depth) => ({
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  gap: 10,
  paddingLeft: space.md + depth * INDENT,
  paddingVertical: space.sm,
});

// The box and the text of an item's row, by its depth.
export const rowBody = StyleSheet.create({ ...[0, 1, 2, 3].map(body) });
