import { shownOutcome } from "../../rules/stages";
import { shorten } from "../../rules/text";
import { LIMITS } from "../../rules/values";
import { dotted } from "./values";

const NOT_SHIPPED = ["rolledBack", "stoppedDuringDeploy", "closedUndeployed"];

// The change summary that a copy of `source` starts with. Only a retry has one.
export const retrySummary = (t, source) => {
  const outcome = shownOutcome(source);
  if (!NOT_SHIPPED.includes(outcome)) return null;
  const { title, version, changeSummary, rollback, closing } = source.release;
  const line = dotted(
    t("form.retryOf", { subject: rollback?.version ?? version ?? title }),
    t(`outcome.${outcome}`),
    (rollback ?? closing)?.reason,
  );
  const lines = [line.replace(/\s*\n\s*/g, " "), changeSummary].filter(Boolean);
  return shorten(lines.join("\n"), LIMITS.longText);
};
