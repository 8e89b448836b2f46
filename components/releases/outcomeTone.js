import { toneOf } from "../../constants/tokens";

// Green means that nothing is wrong, so it never stands beside an alarm.
export const outcomeTone = (outcome, alarmCount) => {
  const tone = toneOf.outcome[outcome] ?? "grey";
  return tone === "green" && alarmCount > 0 ? "grey" : tone;
};
