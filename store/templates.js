import { draftOfCopy, savedTemplate } from "../rules/templates";
import { writeRecord } from "./records";

export const saveTemplate = (id, draft, formKeys) => {
  const change = (stored, context) => savedTemplate(stored, id, draft, context);
  return writeRecord("template", id, change, formKeys);
};

export const duplicateTemplate =
  (id) =>
  async (dispatch, getState, { releaseStore, device, i18n }) => {
    const source = await releaseStore.get("template", id);
    const nameCopy = (name) => i18n.t("templates.copyName", { name });
    return dispatch(saveTemplate(device.newId(), draftOfCopy(source, nameCopy, device)));
  };
