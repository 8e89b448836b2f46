import { memo } from "react";
import isEqual from "react-fast-compare";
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

// Every write changes `updatedAt`, which is not shown.
const shownOf = ({ record, now }) => ({
  release: { ...record.release, updatedAt: null },
  outcome: shownOutcome(record),
  alarms: alarmsOf(record, now).map(({ kind }) => kind),
  today: localDayOf(now),
});

// What each segment opens with, and scrolls away: the stepper, the chips and the folded details.
const ReleaseSummary = (props) => {
  const { release, outcome, alarms, today } = shownOf(props);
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
      <DetailsFold release={release} today={today} />
    </Card>
  );
};

export default memo(ReleaseSummary, (before, after) => isEqual(shownOf(before), shownOf(after)));

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.md, paddingVertical: 0 },
  status: { gap: 6, paddingTop: space.md },
});
