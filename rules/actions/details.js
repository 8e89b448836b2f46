import { changesBetween, customFieldChanges } from "../changes";
import { governingGo, isDeployedBeforeGo } from "../gate";
import { deployTimeInput, readInput, releaseInput, requireAnswer, requirePast } from "../inputs";
import { releaseFields } from "../records";
import { Refusal } from "../refusals";
import { isComplete, isMonitored } from "../stages";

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

export const correctDeployTime = (record, action, { now }) => {
  const { release } = record;
  if (!isMonitored(record)) throw new Refusal("wrongStage");
  const fields = readInput(deployTimeInput, action.fields);
  const changes = changesBetween(release, fields, ["deployedAt"]);
  if (changes.length === 0) return null;
  requirePast(fields, "deployedAt", now);
  if (isDeployedBeforeGo({ ...record, release: { ...release, ...fields } })) {
    requireAnswer(action, "deployedBeforeGo", { at: governingGo(record).decidedAt });
  }
  return { release: fields, detail: { kind: "edited", changes } };
};
