import { Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { eventChanges } from "../../../util/wording/events";
import BulletList from "../../UI/BulletList";
import IconLine from "../../UI/IconLine";
import PillRow from "../../UI/PillRow";
import ChangeList from "../ChangeList";
import ConcernList from "../ConcernList";
import PastDecisionLink from "../PastDecisionLink";

// What an event changed, from what to what, why, and which concerns it went past.
const EventDetail = ({ detail, releaseId, outcome }) => {
  const t = useWords();
  const { titles, issues, outdatesGo, decisionId } = detail;
  return (
    <>
      <ChangeList changes={eventChanges(t, detail, { outcome })} />
      {titles.length > 0 && <BulletList lines={titles} />}
      {issues.length > 0 && <ConcernList concerns={issues} plain />}
      {outdatesGo && <IconLine icon={Warning} tone="orange" text={t("timeline.outdatesGo")} />}
      {decisionId && (
        <PillRow>
          <PastDecisionLink releaseId={releaseId} decisionId={decisionId} />
        </PillRow>
      )}
    </>
  );
};

export default EventDetail;
