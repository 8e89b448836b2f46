import { Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { factsOf } from "../../../util/wording/values";
import FactList from "../../UI/FactList";
import IconLine from "../../UI/IconLine";

// The rollback criteria and plan. Missing criteria are a warning, never a blank.
const WayBack = ({ release }) => {
  const t = useWords();
  const facts = factsOf(t, release, ["rollbackCriteria", "rollbackPlan"]);
  return (
    <>
      {!release.rollbackCriteria && (
        <IconLine icon={Warning} tone="orange" text={t("concern.noRollbackCriteria")} />
      )}
      {facts.length > 0 && <FactList facts={facts} />}
    </>
  );
};

export default WayBack;
