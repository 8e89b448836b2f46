import { Blocker, CheckCircle, CrossCircle, Info, Warning } from "../../../constants/icons";
import { useWords } from "../../../hooks/useWords";
import { isBlocker, progressOf } from "../../../rules/checklist";
import { concernsOf } from "../../../rules/concerns";
import {
  GATE_ALARMS,
  gateState,
  lacksBlockingItems,
  MONITORING_ALARMS,
} from "../../../rules/status";
import { concernGroups } from "../../../util/wording/gate";
import { dotted } from "../../../util/wording/values";
import AppText from "../../UI/AppText";
import Notice from "../../UI/Notice";
import ConcernList from "../ConcernList";

const LOOKS = {
  unmetBlocker: { tone: "red", icon: Blocker },
  noGoStands: { tone: "red", icon: CrossCircle },
  notInDecision: { tone: "grey", icon: Info },
  alreadyDeployed: { tone: "plum", icon: Info },
  goStands: { tone: "green", icon: CheckCircle },
  goStandsWithConcerns: { tone: "orange", icon: Warning },
  goForOtherVersion: { tone: "orange", icon: Warning },
  ready: { tone: "green", icon: CheckCircle },
  readyWithWarnings: { tone: "orange", icon: Warning },
  readyWithoutBlockers: { tone: "blue", icon: Info },
};
// Those that have names to give do so in their own lists further down.
const COUNTED = [...GATE_ALARMS, "openBlocking", "changedSinceGo", "staleGo", "openRequired"];

// The answer to "can we go?", with the counts behind it, and the monitoring's alarms by name.
const GateStatus = ({ record, now }) => {
  const t = useWords();
  const state = gateState(record, now);
  if (!state) return null;

  const { settled: met, total: count } = progressOf(record.items.filter(isBlocker));
  const counted = concernsOf(record, { now }, COUNTED).filter(
    ({ kind }) => kind !== "otherVersion" || state !== "goForOtherVersion",
  );
  const counts = dotted(
    lacksBlockingItems(record) && t("gate.noBlockers"),
    count > 0 && t("gate.blockersDone", { met, count }),
    ...concernGroups(t, counted).map(({ heading }) => heading),
  );
  return (
    <Notice large title={t(`gate.${state}`)} {...LOOKS[state]}>
      {!!counts && <AppText variant="secondary">{counts}</AppText>}
      <ConcernList concerns={concernsOf(record, { now }, MONITORING_ALARMS)} plain />
    </Notice>
  );
};

export default GateStatus;
