import { router } from "expo-router";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import { More } from "../../constants/icons";
import { layout } from "../../constants/layout";
import { dismissToast } from "../../hooks/useFeedback";
import { useNow } from "../../hooks/useNow";
import { useWords } from "../../hooks/useWords";
import { isComplete } from "../../rules/stages";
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
import { useReleaseMenu } from "./useReleaseMenu";

const segmentFor = (stage) =>
  ({ prep: "checklist", monitoring: "monitoring" })[stage] ?? "decision";

// One release: a slim frame around its four segments.
const ReleaseDetail = ({ record }) => {
  const t = useWords();
  const { release } = record;
  const now = useNow();
  const trouble = troubleOf(record, now);
  const openMenu = useReleaseMenu(record);
  // `visit` counts changes of segment. The rest is what was asked of the segment on show.
  const [{ segment, visit, itemId, organizing, deciding }, setView] = useState({
    segment: segmentFor(release.stage),
    visit: 0,
  });

  const show = (next, request) => {
    dismissToast();
    if (!request?.deciding) Keyboard.dismiss();
    setView((view) => ({
      segment: next,
      visit: view.visit + Number(view.segment !== next),
      ...request,
    }));
  };
  const showItem = (id) => show("checklist", { itemId: id });
  const startDeciding = () => show("decision", { deciding: {} });
  const showStage = (stage) => show(segmentFor(stage));
  const forgetItem = () => setView((view) => ({ ...view, itemId: undefined }));

  return (
    <Screen
      title={release.title}
      overline={<ReleaseReference serviceName={release.serviceName} version={release.version} />}
      onBack={router.back}
      action={{ icon: More, label: t("common.moreActions"), onPress: openMenu }}
      underTitle={
        <SegmentTabs
          value={segment}
          onChange={show}
          decision={trouble.decision.length > 0}
          monitoring={trouble.monitoring.length > 0}
        />
      }
    >
      <View style={layout.fill}>
        <Pane shown={segment === "checklist" && !organizing}>
          <ChecklistSegment
            record={record}
            now={now}
            targetId={itemId}
            onTarget={showItem}
            onTargetSeen={forgetItem}
            onOrganize={() => show("checklist", { organizing: true })}
          />
        </Pane>
        <Pane shown={segment === "decision"}>
          <DecisionSegment
            record={record}
            now={now}
            visit={visit}
            deciding={deciding}
            onShowItem={showItem}
          />
        </Pane>
        <Pane shown={segment === "monitoring"}>
          <MonitoringSegment record={record} now={now} />
        </Pane>
        <Pane shown={segment === "timeline"}>
          <TimelineSegment record={record} now={now} paused={segment !== "timeline"} />
        </Pane>
        {organizing && <Organizer record={record} now={now} onDone={() => show("checklist")} />}
      </View>
      {!isComplete(record) && !organizing && (
        <NextStageBar record={record} onDecide={startDeciding} onEntered={showStage} />
      )}
      {!isComplete(record) && (
        <CloseAfterRollback releaseId={release.id} rolledBack={!!release.rollback} />
      )}
    </Screen>
  );
};

export default ReleaseDetail;
