import { Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { concernsOf } from "../../../rules/concerns";
import { overdueCheckpoints } from "../../../rules/monitoring";
import { MONITORING_ALARMS, troubleOf } from "../../../rules/status";
import AppText from "../../UI/AppText";
import BulletList from "../../UI/BulletList";
import Notice from "../../UI/Notice";
import ConcernList from "../ConcernList";

// Breaches, and failed or overdue checkpoints, by name.
const MonitoringAlarms = ({ record, now }) => {
  const t = useWords();
  if (!troubleOf(record, now).monitoring) return null;
  const late = overdueCheckpoints(record, now).map(({ label }) => label);
  return (
    <Notice tone="red" icon={Warning} title={t("release.trouble")}>
      <ConcernList concerns={concernsOf(record, { now }, MONITORING_ALARMS)} plain />
      {late.length > 0 && (
        <AppText variant="label">
          {t("attention.overdueCheckpoint", { count: late.length })}
        </AppText>
      )}
      <BulletList lines={late} atFirst={3} />
    </Notice>
  );
};

export default MonitoringAlarms;
