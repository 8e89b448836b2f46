import { StyleSheet, View } from "react-native";
import { layout } from "../../constants/layout";
import { space } from "../../constants/tokens";
import { shownOutcome } from "../../rules/stages";
import { alarmsOf } from "../../rules/status";
import { localDayOf } from "../../util/time";
import Card from "../UI/Card";
import DetailsFold from "./DetailsFold";
import { outcomeTone } from "./outcomeTone";
import StageStepper from "./StageStepper";
import StatusBadges from "./StatusBadges";

// What each segment opens with, and scrolls away: the stepper, the chips and the folded details.
const ReleaseSummary = ({ record, now }) => {
  const { release } = record;
  const outcome = shownOutcome(record);
  const alarms = alarmsOf(record, now).map(({ kind }) => kind);
  return (
    <Card style={styles.card}>
      <View style={[layout.wrap, styles.status]}>
        <StageStepper
          release={release}
          outcome={outcome}
          tone={outcomeTone(outcome, alarms.length)}
        />
        <StatusBadges stage={release.stage} risk={release.risk} outcome={outcome} alarms={alarms} />
      </View>
      <DetailsFold release={release} today={localDayOf(now)} />
    </Card>
  );
};

export default ReleaseSummary;

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.md, paddingVertical: 0 },
  status: { gap: 6, paddingTop: space.md },
});
