import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { layout } from "../../../constants/layout";
import { byDueTime, lastEntryTime, readingsOf } from "../../../rules/monitoring";
import { isComplete } from "../../../rules/stages";
import RowList from "../../UI/page/RowList";
import ReleaseNotices from "../ReleaseNotices";
import ReleaseSummary from "../ReleaseSummary";
import { useReleaseAction } from "../useReleaseAction";
import CheckpointCard from "./CheckpointCard";
import DeployCard from "./DeployCard";
import GroupHeading from "./GroupHeading";
import MetricFoot from "./MetricFoot";
import MetricHead from "./MetricHead";
import MonitoringAlarms from "./MonitoringAlarms";
import ReadingRow from "./ReadingRow";

const READINGS_AT_FIRST = 5;
const [READING_HEIGHT, ABOVE_METRICS] = [58, 300];

// Each metric is a card of rows, so that thousands of readings are drawn only as they come in view.
const metricRows = (metrics, readings, unfolded) =>
  metrics.flatMap((metric) => {
    const all = readingsOf(readings, metric);
    const open = !!unfolded[metric.id];
    const shown = open ? all : all.slice(0, READINGS_AT_FIRST);
    const total = all.length > READINGS_AT_FIRST && all.length;
    return [
      { key: `head ${metric.id}`, Row: MetricHead, metric },
      ...shown.map((reading) => ({ key: reading.id, Row: ReadingRow, metric, reading })),
      { key: `foot ${metric.id}`, Row: MetricFoot, metric, open, total },
    ];
  });

// What is wrong, the way back, then checkpoints and metrics, which can be prepared before the deploy.
const MonitoringSegment = ({ record, now }) => {
  const { release, checkpoints, metrics, readings } = record;
  const perform = useReleaseAction(release.id);
  const readOnly = isComplete(record);

  const [unfolded, setUnfolded] = useState({});
  const rows = useMemo(
    () => metricRows(metrics, readings, unfolded),
    [metrics, readings, unfolded],
  );

  const unfold = useCallback((id) => setUnfolded((all) => ({ ...all, [id]: !all[id] })), []);
  const enteredBy = lastEntryTime(release, now);
  const renderRow = useCallback(
    ({ key, Row, ...row }) => (
      <Row {...row} enteredBy={enteredBy} perform={perform} readOnly={readOnly} onUnfold={unfold} />
    ),
    [enteredBy, perform, readOnly, unfold],
  );
  const heading = (group, page) => (
    <GroupHeading
      group={group}
      page={page}
      releaseId={release.id}
      empty={record[group].length === 0}
      readOnly={readOnly}
    />
  );
  const header = (
    <View style={layout.stack}>
      <ReleaseSummary record={record} now={now} />
      <MonitoringAlarms record={record} now={now} />
      <ReleaseNotices record={record} now={now} />
      <DeployCard record={record} />
      {heading("checkpoints", "checkpoint")}
      {byDueTime(checkpoints).map((one) => (
        <CheckpointCard
          key={one.id}
          checkpoint={one}
          release={release}
          now={now}
          perform={perform}
          readOnly={readOnly}
        />
      ))}
      {heading("metrics", "metric")}
    </View>
  );
  return (
    <RowList
      rows={rows}
      renderRow={renderRow}
      rowHeight={READING_HEIGHT}
      above={ABOVE_METRICS}
      header={header}
      contentContainerStyle={layout.segment}
    />
  );
};

export default MonitoringSegment;
