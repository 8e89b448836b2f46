import { useFeedback } from "../../../hooks/useFeedback";
import { useWords } from "../../../hooks/useWords";
import { formatTime } from "../../../util/time";
import TimeForm from "../TimeForm";

// Gives a release a new time after a No-Go.
const RescheduleForm = ({ record }) => {
  const t = useWords();
  const { announce } = useFeedback();
  return (
    <TimeForm
      record={record}
      name="scheduledAt"
      type="editDetails"
      title={t("move.reschedule")}
      onSaved={({ release }) =>
        announce("toast.rescheduled", { time: formatTime(t, release.scheduledAt) })
      }
    />
  );
};

export default RescheduleForm;
