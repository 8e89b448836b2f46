export const CHECKED = { open: false, done: true, na: "mixed" };

// What a screen reader calls an item: its title, then what its badges and icons show.
export const spokenName = (t, { level, blocking, status }, title) =>
  [title, t(`level.${level}`), blocking && t("field.blocking"), status === "na" && t("status.na")]
    .filter(Boolean)
    .join(", ");
