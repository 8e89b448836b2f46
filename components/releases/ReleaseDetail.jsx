import { router } from "expo-router";
import { View } from "react-native";
import { More } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import { hasStandingGo } from "../../rules/gate";
import { isBeforeDeploy, isComplete } from "../../rules/stages";
import { troubleOf } from "../../rules/status";
import Pane from "../UI/page/Pane";
import Screen from "../UI/page/Screen";
import ChecklistSegment from "./checklist/ChecklistSegment";
import Organizer from "./checklist/Organizer";
import DecisionSegment from "./decision/DecisionSegment";
import CloseAfterRollback from "./monitoring/CloseAfterRollback";
import MonitoringSegment from "./monitoring/MonitoringSegment";
import NextStageBar from "./NextStageBar";
import ReleaseReference from "./ReleaseReference";
import SegmentTabs from "./SegmentTabs";
import TimelineSegment from "./timeline/TimelineSegment";
import { useDetailView } from "./useDetailView";
import { useReleaseMenu } from "./useReleaseMenu";

// One release: a slim frame around its four segments.
const ReleaseDetail = ({ record }) => {
  const t = useWords();
  const { release } = record;
  const now = useNow();
  const trouble = troubleOf(record, now);
  const openMenu = useReleaseMenu(record);
  const { segment, visit, organizing, deciding, show, ...view } = useDetailView(record);
  const showItem = (itemId) => show({ segment: "checklist", itemId });
  const startDeciding = () => show({ segment: "decision", deciding: { focus: true } });
  const formOpen = !isComplete(record) && (!hasStandingGo(record) || !!deciding);

  return (
    <Screen
      title={release.title}
      overline={<ReleaseReference serviceName={release.serviceName} version={release.version} />}
      onBack={router.back}
      action={{ icon: More, label: t("common.moreActions"), onPress: openMenu }}
      underTitle={
        <SegmentTabs
          value={segment}
          onChange={(next) => show({ segment: next })}
          decision={trouble.decision.length > 0}
          monitoring={trouble.monitoring.length > 0}
        />
      }
    >
      <View style={layout.fill}>
        <Pane shown={segment === "checklist" && !organizing}>
          <ChecklistSegment
            // Its folds and its filter start afresh with the deploy.
            key={isBeforeDeploy(record)}
            record={record}
            now={now}
            visit={visit}
            targetId={view.itemId}
            onTarget={showItem}
            onTargetSeen={view.forgetItem}
            onOrganize={(startKey) => show({ segment, organizing: { startKey } })}
          />
        </Pane>
        <Pane shown={segment === "decision"}>
          <DecisionSegment
            record={record}
            now={now}
            visit={visit}
            formOpen={formOpen}
            request={deciding}
            onOpenForm={startDeciding}
            onDecided={view.settle}
            onShowItem={showItem}
          />
        </Pane>
        <Pane shown={segment === "monitoring"}>
          <MonitoringSegment record={record} now={now} />
        </Pane>
        <Pane shown={segment === "timeline"}>
          <TimelineSegment record={record} now={now} paused={segment !== "timeline"} />
        </Pane>
        {organizing && (
          <Organizer record={record} now={now} {...organizing} onDone={() => show({ segment })} />
        )}
      </View>
      {!isComplete(record) && !organizing && (
        <NextStageBar
          record={record}
          onDecide={startDeciding}
          onEntered={view.showOpening}
          overDecision={segment === "decision"}
          formOpen={formOpen}
        />
      )}
      {!isComplete(record) && (
        <CloseAfterRollback releaseId={release.id} rolledBack={!!release.rollback} />
      )}
    </Screen>
  );
};

export default ReleaseDetail;
