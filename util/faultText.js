import { InvalidInput, Refusal } from "../rules/refusals";
import { BackupFault } from "./backup/check";

// Limits read better grouped: 200,000.
const grouped = ({ max, ...detail }) => ({ ...detail, max: max?.toLocaleString("en-US") });

export const fieldFaultText = (t, { code, ...limits }) => t(`fault.${code}`, grouped(limits));

// What to tell the user about anything that was thrown.
export const faultText = (t, error) => {
  if (error instanceof Refusal) return t(`refusal.${error.code}`, grouped(error.detail));
  if (error instanceof InvalidInput) return fieldFaultText(t, Object.values(error.errors)[0]);
  if (error instanceof BackupFault) {
    return t("backup.unreadable", {
      reason: t(`backupFault.${error.code}`, grouped(error.detail)),
    });
  }
  return t(
    /disk is full|(no|enough|out of) space|quota/i.test(error?.message)
      ? "error.diskFull"
      : "error.failed",
  );
};
