import { Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { beyond } from "../../../rules/concerns";
import { endingConcerns, troubleOf } from "../../../rules/status";
import Notice from "../../UI/Notice";
import ConcernList from "../ConcernList";

// Breaches, and failed or overdue checkpoints, unless the notice of a rollback names them already.
const MonitoringAlarms = ({ record, now }) => {
  const t = useWords();
  const concerns = beyond(endingConcerns(record), troubleOf(record, now).monitoring);
  if (concerns.length === 0) return null;
  return (
    <Notice tone="red" icon={Warning} title={t("release.trouble")}>
      <ConcernList concerns={concerns} plain />
    </Notice>
  );
};

export default MonitoringAlarms;
