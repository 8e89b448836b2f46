import { Scale, Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { eventChanges } from "../../../util/wording/events";
import BulletList from "../../UI/BulletList";
import IconLine from "../../UI/IconLine";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import ChangeList from "../ChangeList";
import ConcernList from "../ConcernList";
import { openReleasePage } from "../routes";

// What an event changed, from what to what, why, and which concerns it went past.
const EventDetail = ({ detail, releaseId, outcome }) => {
  const t = useWords();
  const { titles, issues, outdatesGo, decisionId } = detail;
  const openDecision = () => openReleasePage(releaseId, `decision/${decisionId}`);
  return (
    <>
      <ChangeList changes={eventChanges(t, detail, { outcome })} />
      {titles.length > 0 && <BulletList lines={titles} />}
      {issues.length > 0 && <ConcernList concerns={issues} plain />}
      {outdatesGo && <IconLine icon={Warning} tone="orange" text={t("timeline.outdatesGo")} />}
      {decisionId && (
        <PillRow>
          <Pill icon={Scale} label={t("past.open")} onPress={openDecision} />
        </PillRow>
      )}
    </>
  );
};

export default EventDetail;
