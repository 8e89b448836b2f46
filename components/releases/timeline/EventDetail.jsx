import { useTranslation } from "react-i18next";
import { Scale, Warning } from "../../../constants/icons";
import { useAsk } from "../../../hooks/useAsk";
import { eventChanges } from "../../../util/wording";
import BulletList from "../../UI/BulletList";
import ShowMore from "../../UI/ShowMore";
import IconLine from "../../UI/IconLine";
import Pill from "../../UI/Pill";
import PillRow from "../../UI/PillRow";
import ChangeList from "../ChangeList";
import PastDecision from "../decision/PastDecision";
import Findings from "../Findings";

// What an event changed, from what to what, and why.
const EventDetail = ({ detail, decision }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const { kind, reason, titles, issues, outdatesGo } = detail;
  const why = reason ? [{ field: "reason", from: null, to: reason }] : [];
  return (
    <>
      <ChangeList changes={why} arrows={false} />
      <ChangeList changes={eventChanges(detail)} arrows={/edited$/i.test(kind)} />
      {titles.length > 0 && (
        <ShowMore rows={titles}>{(rows) => <BulletList lines={rows} />}</ShowMore>
      )}
      <Findings of="issue" findings={issues} />
      {outdatesGo && <IconLine icon={Warning} tone="orange" text={t("timeline.outdatesGo")} />}
      {decision && (
        <PillRow>
          <Pill
            icon={Scale}
            label={t("past.open")}
            onPress={() => ask(PastDecision, { decision })}
          />
        </PillRow>
      )}
    </>
  );
};

export default EventDetail;
