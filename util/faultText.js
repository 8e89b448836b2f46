import { InvalidInput, Refusal } from "../rules/refusals";
import { BackupFault } from "./backup/check";

// Limits read better grouped: 200,000.
const grouped = ({ max, ...detail }) => ({ ...detail, max: max?.toLocaleString("en-US") });

export const fieldFaultText = (t, { code, ...limits }) => t(`fault.${code}`, grouped(limits));

// expo-sqlite passes on no usable code. These are constants of SQLite and of browsers.
const FULL = /database or disk is full|QuotaExceededError/;

export const isDiskFull = (error) => error?.code === "diskFull" || FULL.test(error);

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
