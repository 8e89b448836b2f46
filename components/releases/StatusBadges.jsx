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
  // Waivers of both phases share a chip, and a Go's own chip tells of another version.
  const chips = (alarmsListed ? [] : alarms)
    .map((kind) => (kind === "waivedPost" ? "waivedBlocker" : kind))
    .filter((kind) => kind !== "otherVersion" || outcome !== "goForOtherVersion");
  return (
    <>
      <Badge label={t(`stage.${stage}`)} tone={stageTone} />
      {outcome !== "none" && <Badge label={t(`outcome.${outcome}`)} tone={tone} />}
      <Badge label={t(`riskChip.${risk}`)} tone={toneOf.risk[risk]} />
      {tally(chips).map(([kind, count]) => (
        <Badge
          key={kind}
          label={t([`alarm.${kind}`, `concern.${kind}`], { total: count })}
          tone={toneOf.concern[kind]}
        />
      ))}
    </>
  );
};

export default StatusBadges;
