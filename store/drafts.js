import { createSlice } from "@reduxjs/toolkit";

// What the user has typed into each form, by the form's key: only the fields that were touched.
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftEdited: (state, { payload: { key, field, value } }) => {
      state[key] = { ...state[key], [field]: value };
    },
    draftDropped: (state, { payload: key }) => {
      delete state[key];
    },
  },
});

export const { draftEdited, draftDropped } = draftsSlice.actions;
