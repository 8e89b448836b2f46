import { Check, Clear, Timer } from "../../../constants/icons";
import { toneOf } from "../../../constants/tokens";
import { useFeedback } from "../../../hooks/useFeedback";
import { useWords } from "../../../hooks/useWords";
import { checkpointState, dueAt } from "../../../rules/monitoring";
import { CHECKPOINT_STATUSES } from "../../../rules/values";
import { formatTime } from "../../../util/time";
import { dotted } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Card from "../../UI/Card";
import CardTitle from "../../UI/CardTitle";
import IconLine from "../../UI/IconLine";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import { openReleasePage } from "../routes";

const MARKS = { pending: Timer, ok: Check, failed: Clear };

// One checkpoint: when it is due, and how it went.
const CheckpointCard = ({ checkpoint, release, now, perform, readOnly }) => {
  const t = useWords();
  const { report } = useFeedback();
  const { id, label, note, dueOffsetMin } = checkpoint;
  const due = dueAt(checkpoint, release);
  const save = (fields) => perform({ type: "saveCheckpoint", id, fields });
  const timing = [t("monitoring.afterDeploy", { count: dueOffsetMin }), due && formatTime(t, due)];
  return (
    <Card>
      <CardTitle
        title={label}
        caption={dotted(...timing)}
        readOnly={readOnly}
        onEdit={() => openReleasePage(checkpoint.releaseId, `checkpoint?row=${id}`)}
        onDelete={() => perform({ type: "deleteCheckpoint", id })}
      />
      {checkpointState(checkpoint, release, now) === "overdue" && (
        <IconLine icon={Timer} tone="red" text={t("status.overdue")} />
      )}
      {note && <AppText selectable>{note}</AppText>}
      <PillRow role="radiogroup" aria-label={label}>
        {(readOnly ? [checkpoint.status] : CHECKPOINT_STATUSES).map((status) => (
          <Pill
            key={status}
            label={t(`status.${status}`)}
            tone={toneOf.status[status]}
            selected={status === checkpoint.status}
            icon={status === checkpoint.status && MARKS[status]}
            disabled={readOnly}
            onPress={() => report(() => save({ status }))}
          />
        ))}
      </PillRow>
    </Card>
  );
};

export default CheckpointCard;
