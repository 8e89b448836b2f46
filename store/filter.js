import { createSlice } from "@reduxjs/toolkit";

// What narrows the Releases list.
export const filterSlice = createSlice({
  name: "filter",
  initialState: { stage: null, search: "" },
  reducers: { filterChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { filterChanged } = filterSlice.actions;
