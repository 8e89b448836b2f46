import { applyAction } from "../rules/actions";
import { createRelease, duplicateRelease } from "../rules/actions/create";
import { eventHeadline } from "../util/wording/events";
import { readTemplates } from "./api";
import { writeRecord } from "./records";

// A summary is for readers of a backup, so it is in English whatever the app shows.
const withSummarize = ({ i18n, ...context }) => ({
  ...context,
  summarize: (detail) => eventHeadline(i18n.getFixedT("en"), detail),
});

export const changeRelease = (id, action, formKeys) => {
  const change = (stored, context) => applyAction(stored, action, withSummarize(context));
  return writeRecord("release", id, change, formKeys);
};

// The form chooses the id, so a repeated Save finds its release already there.
export const addRelease =
  ({ templateIds = [], ...request }, formKeys) =>
  async (dispatch, getState, { releaseStore }) => {
    const templates = await readTemplates(releaseStore, templateIds);
    const make = request.source ? duplicateRelease : createRelease;
    const change = (stored, context) =>
      stored ?? make({ ...request, templates }, withSummarize(context));
    return dispatch(writeRecord("release", request.id, change, formKeys));
  };
