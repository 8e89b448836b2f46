import { useTranslation } from "react-i18next";
import { Plus } from "../../../constants/icons";
import { useAsk } from "../../../hooks/useAsk";
import { useNow } from "../../../hooks/useNow";
import { byDueTime, readingsOf } from "../../../rules/monitoring";
import { isComplete } from "../../../rules/stages";
import AppButton from "../../UI/AppButton";
import AppText from "../../UI/AppText";
import PageScroll from "../../UI/page/PageScroll";
import Section from "../../UI/Section";
import MoveButtons from "../MoveButtons";
import ReleaseNotices from "../ReleaseNotices";
import { useReleaseAction } from "../useReleaseAction";
import { useReleaseMoves } from "../useReleaseMoves";
import CheckpointCard from "./CheckpointCard";
import CheckpointForm from "./CheckpointForm";
import DeployCard from "./DeployCard";
import MetricCard from "./MetricCard";
import MetricForm from "./MetricForm";

// Checkpoints, metrics and the rollback. All but the rollback can be prepared before the deploy.
const MonitoringSegment = ({ record }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const now = useNow();
  const { release, checkpoints, metrics, readings } = record;
  const perform = useReleaseAction(release.id);
  const moves = useReleaseMoves(record);
  const shared = { perform, readOnly: isComplete(record) };

  const group = (name, cards, Form, type) => (
    <Section title={t(`table.${name}`)}>
      {cards.length > 0 ? (
        cards
      ) : (
        <AppText variant="secondary" muted>
          {t(shared.readOnly ? "common.none" : `monitoring.empty.${name}`)}
        </AppText>
      )}
      {!shared.readOnly && (
        <AppButton
          look="outlined"
          icon={Plus}
          label={t(`monitoring.add.${name}`)}
          onPress={() => ask(Form, { onSave: (fields) => perform({ type, fields }) })}
        />
      )}
    </Section>
  );
  const checkpointCards = byDueTime(checkpoints).map((checkpoint) => (
    <CheckpointCard
      key={checkpoint.id}
      checkpoint={checkpoint}
      release={release}
      now={now}
      {...shared}
    />
  ));
  const metricCards = metrics.map((metric) => (
    <MetricCard
      key={metric.id}
      metric={metric}
      readings={readingsOf(readings, metric)}
      {...shared}
    />
  ));

  return (
    <PageScroll>
      <ReleaseNotices releaseId={release.id} />
      <DeployCard release={release} perform={perform}>
        <MoveButtons look="caution" moves={[moves.rollBack, moves.closeRolledBack]} />
      </DeployCard>
      {group("checkpoints", checkpointCards, CheckpointForm, "saveCheckpoint")}
      {group("metrics", metricCards, MetricForm, "saveMetric")}
    </PageScroll>
  );
};

export default MonitoringSegment;
