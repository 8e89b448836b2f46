import { toneOf } from "../../constants/tokens";
import { useWords } from "../../hooks/useWords";
import { tally } from "../../rules/collections";
import Badge from "../UI/Badge";
import { outcomeTone } from "./outcomeTone";

// The chips of a release's stage, outcome and risk, and of its `alarms` unless they are listed.
const StatusBadges = ({ stage, risk, outcome, alarms, alarmsListed }) => {
  const t = useWords();
  const tone = outcomeTone(outcome, alarms.length);
  const stageTone = stage === "complete" && tone !== "green" ? "grey" : toneOf.stage[stage];
  return (
    <>
      <Badge label={t(`stage.${stage}`)} tone={stageTone} />
      {outcome !== "none" && <Badge label={t(`outcome.${outcome}`)} tone={tone} />}
      <Badge label={t(`riskChip.${risk}`)} tone={toneOf.risk[risk]} />
      {tally(alarmsListed ? [] : alarms).map(([kind, count]) => (
        <Badge
          key={kind}
          label={t(`alarm.${kind}`, { total: count })}
          tone={toneOf.concern[kind]}
        />
      ))}
    </>
  );
};

export default StatusBadges;
