import { createSlice } from "@reduxjs/toolkit";
import { keysUnder } from "../util/draftKeys";

// Each form's draft by its key, as { start, edits }: the values that the form opened with, and
// the fields that were changed. Drafts stored under database version 2 have no `start`.
// One that has outlived the app is marked `fromDisk`.
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    // An undefined value puts the field back as it was.
    draftEdited: (state, { payload: { key, start, field, value } }) => {
      const draft = (state[key] ??= { edits: {} });
      draft.start = start;
      if (value === undefined) delete draft.edits[field];
      else draft.edits[field] = value;
      if (Object.keys(draft.edits).length === 0) delete state[key];
    },
    draftsDropped: (state, { payload: keys }) => {
      for (const key of keys) delete state[key];
    },
  },
});

export const { draftEdited, draftsDropped } = draftsSlice.actions;

export const dropDraftsUnder = (key) => (dispatch, getState) =>
  dispatch(draftsDropped(keysUnder(getState().drafts, key)));
