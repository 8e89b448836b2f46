import { StyleSheet } from "react-native";
import { colors, space } from "./tokens";

// Arrangements that most views share.
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  content: { padding: space.lg, gap: space.lg },
  // Leaves the last card clear of the floating button.
  cardList: { padding: space.lg, paddingBottom: 96, gap: space.sm },
  stack: { gap: space.sm },
  fields: { gap: space.lg },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  // Buttons share a line, and take a line each when their labels need it.
  share: { flexGrow: 1 },
});
