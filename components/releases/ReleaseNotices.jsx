import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Flag, Rollback, Warning } from "../../constants/icons";
import { toneOf } from "../../constants/tokens";
import { isRolledBack, outdatedCauses } from "../../rules/gate";
import { isComplete, shownOutcome } from "../../rules/stages";
import { selectRelease } from "../../store/records";
import { factsOf } from "../../util/wording";
import AppText from "../UI/AppText";
import ShowMore from "../UI/ShowMore";
import FactList from "../UI/FactList";
import Notice from "../UI/Notice";
import Findings from "./Findings";

const capped = (of, findings) => (
  <ShowMore rows={findings}>{(rows) => <Findings of={of} findings={rows} />}</ShowMore>
);

// What every segment opens with: how the release ended, and whether its Go is outdated.
const ReleaseNotices = ({ releaseId }) => {
  const { t } = useTranslation();
  const record = useSelector((state) => selectRelease(state, releaseId));
  if (!record) return null;

  const { rollback, closing, completedAt, stage } = record.release;
  const causes = outdatedCauses(record);
  const outcome = shownOutcome(record);
  const ending = {
    rollbackReason: rollback?.reason,
    criteriaThen: rollback?.criteria,
    rolledBackAt: rollback?.at,
    closingReason: closing?.reason,
    completedAt,
  };
  return (
    <>
      {(isComplete(record) || isRolledBack(record)) && (
        <Notice
          tone={toneOf.outcome[outcome] ?? "grey"}
          icon={isRolledBack(record) ? Rollback : Flag}
          title={t(outcome === "none" ? "stage.complete" : `outcome.${outcome}`)}
        >
          <FactList facts={factsOf(t, ending, Object.keys(ending))} />
          {closing && capped("issue", closing.issues)}
        </Notice>
      )}
      {causes.length > 0 && (
        <Notice tone="orange" icon={Warning} title={t("decision.outdated")}>
          {capped("cause", causes)}
          {!["monitoring", "complete"].includes(stage) && (
            <AppText variant="secondary">{t("decision.outdatedText")}</AppText>
          )}
        </Notice>
      )}
    </>
  );
};

export default ReleaseNotices;
