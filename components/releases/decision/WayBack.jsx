import { useState } from "react";
import { Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { factsOf } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Disclosure from "../../UI/Disclosure";
import FactList from "../../UI/FactList";
import IconLine from "../../UI/IconLine";

const isLong = (plan) => plan.length > 100 || plan.split("\n").length > 2;

// The rollback criteria and plan. Missing criteria are a warning, never a blank.
// A long plan is folded, so that what follows stays in sight of the criteria.
const WayBack = ({ release: { rollbackCriteria, rollbackPlan } }) => {
  const t = useWords();
  const [open, setOpen] = useState(false);
  const folds = !!rollbackPlan && isLong(rollbackPlan);
  const facts = factsOf(t, { rollbackCriteria, rollbackPlan: folds ? null : rollbackPlan });
  return (
    <>
      {!rollbackCriteria && (
        <IconLine icon={Warning} tone="orange" text={t("concern.noRollbackCriteria")} />
      )}
      {facts.length > 0 && <FactList facts={facts} />}
      {folds && (
        <Disclosure
          label={t("field.rollbackPlan")}
          preview={rollbackPlan}
          open={open}
          onToggle={() => setOpen(!open)}
        />
      )}
      {folds && open && (
        <AppText variant="item" selectable>
          {rollbackPlan}
        </AppText>
      )}
    </>
  );
};

export default WayBack;
