import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { useWords } from "../../../hooks/useWords";
import ItemDetails from "../../items/ItemDetails";
import { CHECKED } from "../../items/itemState";
import ItemText from "../../items/ItemText";
import { rowBody, rowDetails } from "../../items/rowStyles";
import SectionHeader from "../../items/SectionHeader";
import CardSlice from "../../UI/CardSlice";
import TickBox from "../../UI/TickBox";
import PhaseHeader from "../checklist/PhaseHeader";

// One row of the checklist as it stood on the `day` of a decision. Nothing in it can be tapped.
const SnapshotRow = ({ row, day }) => {
  const t = useWords();
  const { phase, label, item, settled, total } = row;
  if (phase) return <PhaseHeader phase={phase} settled={settled} total={total} empty={row.empty} />;
  if (label) return <SectionHeader label={label} count={t("item.progress", { settled, total })} />;
  return (
    <CardSlice opens={row.opens} closes={row.closes}>
      <View style={layout.fill}>
        <View style={rowBody[row.depth]}>
          <View accessible role="img" aria-label={t(`status.${item.status}`)}>
            <TickBox checked={CHECKED[item.status]} />
          </View>
          <ItemText item={item} today={day} />
        </View>
        {item.note && (
          <View style={rowDetails[row.depth]}>
            <ItemDetails item={item} today={day} whole />
          </View>
        )}
      </View>
    </CardSlice>
  );
};

export default SnapshotRow;
