import { FlatList, View } from "react-native";
import { layout } from "../../../constants/layout";
import { useRecord } from "../../../hooks/useRecord";
import { useWords } from "../../../hooks/useWords";
import { recordAsItStood } from "../../../rules/snapshots";
import { localDayOf } from "../../../util/time";
import LoadingOrFailed from "../../UI/page/LoadingOrFailed";
import Screen from "../../UI/page/Screen";
import { useLeave } from "../../UI/page/useLeave";
import { checklistRows } from "../checklist/checklistRows";
import { releasePath } from "../routes";
import DecisionCard from "./DecisionCard";
import SnapshotFacts from "./SnapshotFacts";
import SnapshotRow from "./SnapshotRow";

// A snapshot that kept only the pre-release items says nothing of the other phase.
const rowsOf = (snapshot) =>
  checklistRows(recordAsItStood(snapshot).items, undefined, []).filter(
    ({ phase }) => snapshot.bothPhases || phase !== "post",
  );

// The decision `row` as it stood, whatever has changed since.
const PastDecision = ({ record: { release }, row }) => {
  const t = useWords();
  const leave = useLeave(releasePath(release.id));
  const { record: decision, ...load } = useRecord("decision", row.id);
  const header = (
    <View style={layout.fields}>
      <DecisionCard release={release} decision={row} opened />
      {decision ? <SnapshotFacts decision={decision} /> : <LoadingOrFailed {...load} />}
    </View>
  );
  return (
    <Screen title={t("past.title")} onBack={leave}>
      <FlatList
        data={decision?.snapshot ? rowsOf(decision.snapshot) : []}
        renderItem={({ item }) => <SnapshotRow row={item} day={localDayOf(row.decidedAt)} />}
        ListHeaderComponent={header}
        contentContainerStyle={layout.segment}
      />
    </Screen>
  );
};

export default PastDecision;
