import { useTranslation } from "react-i18next";
import { Blocker, CheckCircle, CrossCircle, Info, Warning } from "../../../constants/icons";
import { isBlocker } from "../../../rules/checklist";
import { gateState, unmetBlockers, warningsOf } from "../../../rules/gate";
import AppText from "../../UI/AppText";
import Notice from "../../UI/Notice";

// A complete or rolled-back release has its own notice, and no question left to answer.
const LOOKS = {
  unmetBlockers: { tone: "red", icon: Blocker },
  noGoStands: { tone: "red", icon: CrossCircle },
  notInDecision: { tone: "grey", icon: Info },
  alreadyDeployed: { tone: "plum", icon: Info },
  goStands: { tone: "green", icon: CheckCircle },
  ready: { tone: "green", icon: CheckCircle },
  readyWithWarnings: { tone: "orange", icon: Warning },
  readyWithoutBlockers: { tone: "blue", icon: Info },
};

// The answer to "can we go?", with the counts behind it.
const GateStatus = ({ record }) => {
  const { t } = useTranslation();
  const state = gateState(record);
  if (!LOOKS[state]) return null;

  const total = record.items.filter(isBlocker).length;
  const warnings = warningsOf(record).length;
  const met = total - unmetBlockers(record).length;
  const counts = [
    total === 0 ? t("gate.noBlockers") : t("gate.blockersDone", { met, count: total }),
    warnings > 0 && t("gate.warnings", { count: warnings }),
  ];
  return (
    <Notice large title={t(`gate.${state}`)} {...LOOKS[state]}>
      <AppText>{counts.filter(Boolean).join(" · ")}</AppText>
    </Notice>
  );
};

export default GateStatus;
