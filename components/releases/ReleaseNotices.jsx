import { Flag, Rollback, Warning } from "../../constants/icons";
import { useWords } from "../../hooks/useWords";
import { withoutWaivers } from "../../rules/concerns";
import { outdatedCauses } from "../../rules/gate";
import { remedyOf, shownOutcome } from "../../rules/stages";
import { alarmsOf, endingConcerns } from "../../rules/status";
import { copyRollbackSummary } from "../../store/sharing";
import { causeText } from "../../util/wording/gate";
import { endingFacts } from "../../util/wording/values";
import AppText from "../UI/AppText";
import BulletList from "../UI/BulletList";
import FactList from "../UI/FactList";
import Notice from "../UI/Notice";
import PillRow from "../UI/PillRow";
import ConcernList from "./ConcernList";
import CopySummary from "./CopySummary";
import { outcomeTone } from "./outcomeTone";

// Why the release ended as it did, and whether its Go is outdated.
const ReleaseNotices = ({ record, now }) => {
  const t = useWords();
  const { release } = record;
  const causes = outdatedCauses(record);
  const outcome = shownOutcome(record);
  const remedy = remedyOf(record);
  const facts = endingFacts(t, release);
  const concerns = withoutWaivers(endingConcerns(record));
  return (
    <>
      {facts.length + concerns.length > 0 && (
        <Notice
          tone={outcomeTone(outcome, alarmsOf(record, now).length)}
          icon={outcome === "rolledBack" ? Rollback : Flag}
          title={t(`outcome.${outcome}`)}
        >
          <FactList facts={facts} />
          <ConcernList concerns={concerns} plain />
          {release.rollback && (
            <PillRow>
              <CopySummary copy={copyRollbackSummary(record)} />
            </PillRow>
          )}
        </Notice>
      )}
      {causes.length > 0 && (
        <Notice tone="orange" icon={Warning} title={t("decision.outdated")}>
          <BulletList lines={causes.map((cause) => causeText(t, cause))} atFirst={3} />
          {remedy !== "none" && (
            <AppText variant="secondary">{t(`decision.remedy.${remedy}`)}</AppText>
          )}
        </Notice>
      )}
    </>
  );
};

export default ReleaseNotices;
