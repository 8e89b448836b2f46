import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../../constants/tokens";
import ColumnChoice from "./ColumnChoice";
import LeftOutGroup from "./LeftOutGroup";
import LeftOutHead from "./LeftOutHead";
import LeftOutLine from "./LeftOutLine";
import PasteRow from "./PasteRow";
import SectionHead from "./SectionHead";

const VIEWS = {
  section: SectionHead,
  columns: ColumnChoice,
  item: PasteRow,
  leftOut: LeftOutHead,
  group: LeftOutGroup,
  line: LeftOutLine,
};

// One slice of a card of the preview. Cards are sliced so that the list draws only what is in view.
const PreviewCell = ({ type, last, ...row }) => {
  const Content = VIEWS[type];
  const first = type === "section" || type === "leftOut";
  return (
    <View style={[styles.slice, first ? styles.first : styles.next, last && styles.last]}>
      <Content {...row} />
    </View>
  );
};

export default memo(PreviewCell);

const styles = StyleSheet.create({
  slice: { backgroundColor: colors.card },
  first: {
    marginTop: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  next: { borderTopColor: colors.divider, borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
