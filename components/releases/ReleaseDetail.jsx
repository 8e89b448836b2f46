import { router } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { More } from "../../constants/icons";
import { BAR_TEXT_SCALE, space } from "../../constants/tokens";
import { isComplete } from "../../rules/stages";
import { referenceOf } from "../../util/wording";
import Screen from "../UI/page/Screen";
import ChecklistSegment from "./checklist/ChecklistSegment";
import DecisionSegment from "./decision/DecisionSegment";
import MonitoringSegment from "./monitoring/MonitoringSegment";
import NextStageBar from "./NextStageBar";
import SegmentTabs from "./SegmentTabs";
import StageStepper from "./StageStepper";
import StatusBadges from "./StatusBadges";
import TimelineSegment from "./timeline/TimelineSegment";
import { useReleaseMenu } from "./useReleaseMenu";

const SEGMENT_ON_ENTERING = { decision: "decision", monitoring: "monitoring" };

// One release: its header, its four segments, and "Next stage".
const ReleaseDetail = ({ record }) => {
  const { t } = useTranslation();
  const { release } = record;
  const [{ segment, focusId }, setView] = useState({ segment: "checklist" });
  const openMenu = useReleaseMenu(record);
  // On a small phone the reason needs the stepper's room while it is typed.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);

  const show = useCallback((next) => setView({ segment: next }), []);
  const showItem = (id) => setView({ segment: "checklist", focusId: id });

  const underTitle = (
    <>
      {!typing && (
        <View style={styles.status}>
          <StageStepper release={release} />
          <StatusBadges record={record} withStage={false} textScale={BAR_TEXT_SCALE} />
        </View>
      )}
      <SegmentTabs value={segment} onChange={show} />
    </>
  );
  return (
    <Screen
      title={release.title}
      overline={referenceOf(release)}
      onBack={router.back}
      action={{ icon: More, label: t("common.moreActions"), onPress: openMenu }}
      underTitle={underTitle}
    >
      {segment === "checklist" && (
        <ChecklistSegment releaseId={release.id} readOnly={isComplete(record)} focusId={focusId} />
      )}
      {segment === "decision" && <DecisionSegment record={record} onShowItem={showItem} />}
      {segment === "monitoring" && <MonitoringSegment record={record} />}
      {segment === "timeline" && (
        <TimelineSegment releaseId={release.id} decisions={record.decisions} />
      )}
      {!isComplete(record) && (
        <NextStageBar
          record={record}
          onEntered={(stage) => show(SEGMENT_ON_ENTERING[stage] ?? segment)}
        />
      )}
    </Screen>
  );
};

export default ReleaseDetail;

const styles = StyleSheet.create({
  status: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
