import dayjs from "dayjs";
import { changesBetween, customFieldChanges } from "../changes";
import { deployTimeInput, readInput, releaseInput } from "../inputs";
import { releaseFields } from "../records";
import { InvalidInput, Refusal } from "../refusals";
import { isComplete } from "../stages";

const PLAIN_FIELDS = Object.keys(releaseFields).filter((field) => field !== "customFields");

export const editDetails = (record, action) => {
  const { release } = record;
  const fields = readInput(releaseInput, { ...release, ...action.fields });
  const changes = [
    ...changesBetween(release, fields, PLAIN_FIELDS),
    ...customFieldChanges(release.customFields, fields.customFields),
  ];
  if (changes.length === 0) return null;
  if (!isComplete(record)) return { release: fields, detail: { kind: "edited", changes } };
  if (changes.some(({ field }) => field !== "notes")) throw new Refusal("readOnly");
  return { release: { notes: fields.notes }, detail: { kind: "edited", changes } };
};

export const correctDeployTime = ({ release }, action, { now }) => {
  if (release.stage !== "monitoring") throw new Refusal("wrongStage");
  const fields = readInput(deployTimeInput, action.fields);
  const changes = changesBetween(release, fields, ["deployedAt"]);
  if (changes.length === 0) return null;
  if (dayjs(fields.deployedAt).isAfter(now)) {
    throw new InvalidInput({ deployedAt: { code: "inFuture" } });
  }
  return { release: fields, detail: { kind: "edited", changes } };
};
