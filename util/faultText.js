import { InvalidInput, Refusal } from "../rules/refusals";
import { BackupFault } from "./backup/check";

// Limits read better grouped: 200,000.
const grouped = ({ max, ...detail }) => ({ ...detail, max: max?.toLocaleString("en-US") });

export const fieldFaultText = (t, { code, ...limits }) => t(`fault.${code}`, grouped(limits));

// expo-sqlite passes on no usable code. This text is a constant of SQLite, and is never translated.
const SQLITE_FULL = "database or disk is full";

const isDiskFull = (error) =>
  error?.code === "diskFull" ||
  error?.name === "QuotaExceededError" ||
  String(error?.message).includes(SQLITE_FULL);

// What to tell the user about anything that was thrown.
export const faultText = (t, error) => {
  if (error instanceof Refusal) return t(`refusal.${error.code}`, grouped(error.detail));
  if (error instanceof InvalidInput) return fieldFaultText(t, Object.values(error.errors)[0]);
  if (error instanceof BackupFault) {
    return t("backup.unreadable", {
      reason: t(`backupFault.${error.code}`, grouped(error.detail)),
    });
  }
  return t(isDiskFull(error) ? "error.diskFull" : "error.failed");
};
