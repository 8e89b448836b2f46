import { applyAction } from "../rules/actions";
import { createRelease, duplicateRelease } from "../rules/actions/create";
import { eventHeadline } from "../util/wording/events";
import { dropDrafts } from "./drafts";
import { writeRecord } from "./records";

// A summary is for readers of a backup, so it is in English whatever the app shows.
const writeRelease = (id, change) =>
  writeRecord("release", id, (stored, { i18n, ...context }) => {
    const summarize = (detail) => eventHeadline(i18n.getFixedT("en"), detail);
    return change(stored, { ...context, summarize });
  });

// Whether a draft is for an item, checkpoint or metric that the release no longer has.
const isOrphanedIn = (record) => (key) => {
  const [kind, id, list, rowId] = key.split("/");
  const rows = kind === "release" && id === record.release.id && record[list];
  return Array.isArray(rows) && !rows.some((row) => row.id === rowId);
};

export const changeRelease = (id, action) => async (dispatch) => {
  const record = await dispatch(
    writeRelease(id, (stored, context) => applyAction(stored, action, context)),
  );
  dispatch(dropDrafts(isOrphanedIn(record)));
  return record;
};

// The form chooses the id, so a repeated Save finds its release already there.
export const addRelease =
  ({ templateIds = [], ...request }) =>
  async (dispatch, getState, { releaseStore }) => {
    const found = await Promise.all(templateIds.map((id) => releaseStore.get("template", id)));
    const make = request.source ? duplicateRelease : createRelease;
    const whole = { ...request, templates: found.filter(Boolean) };
    return dispatch(writeRelease(request.id, (stored, context) => stored ?? make(whole, context)));
  };
