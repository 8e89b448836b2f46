import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { TAP_TARGET } from "../../../constants/tokens";
import { useRecord } from "../../../hooks/useRecord";
import { useWords } from "../../../hooks/useWords";
import { recordAsItStood } from "../../../rules/snapshots";
import { localDayOf } from "../../../util/time";
import LoadingOrFailed from "../../UI/page/LoadingOrFailed";
import RowList from "../../UI/page/RowList";
import Screen from "../../UI/page/Screen";
import { useLeave } from "../../UI/page/useLeave";
import { checklistRows } from "../checklist/checklistRows";
import { releasePath } from "../routes";
import DecisionCard from "./DecisionCard";
import SnapshotFacts from "./SnapshotFacts";
import SnapshotRow from "./SnapshotRow";

const ABOVE_ITEMS = 500;

// A snapshot that kept only the pre-release items says nothing of the other phase.
const rowsOf = (snapshot) =>
  checklistRows(recordAsItStood(snapshot).items).filter(
    ({ phase }) => snapshot.bothPhases || phase !== "post",
  );

// The decision `row` as it stood, whatever has changed since.
const PastDecision = ({ record, row }) => {
  const t = useWords();
  const leave = useLeave(releasePath(record.release.id));
  const { record: decision, ...load } = useRecord("decision", row.id);
  const header = (
    <View style={layout.fields}>
      <DecisionCard record={record} decision={row} opened />
      {decision ? <SnapshotFacts decision={decision} /> : <LoadingOrFailed {...load} />}
    </View>
  );
  return (
    <Screen title={t("past.title")} onBack={leave}>
      <RowList
        rows={decision?.snapshot ? rowsOf(decision.snapshot) : []}
        rowHeight={TAP_TARGET}
        above={ABOVE_ITEMS}
        renderRow={(one) => <SnapshotRow row={one} day={localDayOf(row.decidedAt)} />}
        header={header}
        contentContainerStyle={layout.segment}
      />
    </Screen>
  );
};

export default PastDecision;
