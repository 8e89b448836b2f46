import { memo } from "react";
import { StyleSheet } from "react-native";
import CardSlice from "../../UI/CardSlice";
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
  return (
    <CardSlice
      opens={type === "section" || type === "leftOut"}
      closes={last}
      style={styles.stacked}
    >
      <Content {...row} />
    </CardSlice>
  );
};

export default memo(PreviewCell);

const styles = StyleSheet.create({ stacked: { flexDirection: "column", alignItems: "stretch" } });
