import { InvalidInput, Refusal } from "../rules/refusals";
import { BackupFault } from "./backup/check";

const EXPECTED = [Refusal, InvalidInput, BackupFault];

// Writes to the device's own log. Nothing is sent anywhere.
export const logUnexpected = (error) => {
  if (!EXPECTED.some((kind) => error instanceof kind)) console.error(error);
};
