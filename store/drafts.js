import { createSlice } from "@reduxjs/toolkit";

// A draft's key is the path to its form: release/<id>/items/<id>/note/.
export const draftKey = (...path) => `${path.join("/")}/`;

// What the user has typed into each form, by the form's key: only the fields that were changed.
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    // An undefined value puts the field back as it was.
    draftEdited: (state, { payload: { key, field, value } }) => {
      state[key] ??= {};
      if (value === undefined) delete state[key][field];
      else state[key][field] = value;
      if (Object.keys(state[key]).length === 0) delete state[key];
    },
    draftsDropped: (state, { payload: keys }) => {
      for (const key of keys) delete state[key];
    },
  },
});

export const { draftEdited, draftsDropped } = draftsSlice.actions;

export const dropDrafts = (isObsolete) => (dispatch, getState) => {
  const keys = Object.keys(getState().drafts).filter(isObsolete);
  if (keys.length > 0) dispatch(draftsDropped(keys));
};
