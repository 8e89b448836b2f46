import { briefTime } from "../../util/time";
import { dotted } from "../../util/wording/values";

export const CHECKED = { open: false, done: true, na: "mixed" };

// What a screen reader calls an item: its title, then what its badges show.
export const spokenName = (t, { level, blocking, status, phase = "pre" }, title) =>
  [
    title,
    t(`level.${level}`),
    blocking && t(`item.blocking.${phase}`),
    status === "na" && t("status.na"),
  ]
    .filter(Boolean)
    .join(", ");

export const evidenceOf = (t, { status, doneAt, note }, today) =>
  dotted(
    status === "na" && t("status.na"),
    status === "done" && doneAt && briefTime(t, doneAt, today),
    note,
  );
