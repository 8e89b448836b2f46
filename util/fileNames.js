import dayjs from "dayjs";

// At 4 bytes a character, 40 stay well inside the 255 bytes that file systems allow.
const MAX_TITLE_CHARACTERS = 40;

export const markdownFileName = (title) => {
  const words = title.normalize("NFKC").match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const stem = [...["release", ...words].join("-")].slice(0, MAX_TITLE_CHARACTERS).join("");
  return `${stem.replace(/-$/, "")}.md`;
};

export const backupFileName = (now) =>
  `release-checklist-backup-${dayjs(now).format("YYYYMMDD-HHmmss")}.json`;
