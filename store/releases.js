import { applyAction } from "../rules/actions";
import { createRelease, duplicateRelease } from "../rules/actions/create";
import { eventHeadline } from "../util/wording";
import { writeRecord } from "./records";

// A summary is for readers of a backup, so it is in English whatever the app shows.
const writeRelease = (id, change) =>
  writeRecord("release", id, (stored, { i18n, ...context }) => {
    const summarize = (detail) => eventHeadline(i18n.getFixedT("en"), detail);
    return change(stored, { ...context, summarize });
  });

export const changeRelease = (id, action) =>
  writeRelease(id, (stored, context) => applyAction(stored, action, context));

// The form chooses the id, so a repeated Save finds its release already there.
export const addRelease = (request) =>
  writeRelease(request.id, (stored, context) => {
    const make = request.source ? duplicateRelease : createRelease;
    return stored ?? make(request, context);
  });
