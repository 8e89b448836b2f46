import { createSlice } from "@reduxjs/toolkit";

const UNFILTERED = { stage: null, search: "" };

// What narrows the Releases list.
export const filterSlice = createSlice({
  name: "filter",
  initialState: UNFILTERED,
  reducers: {
    filterChanged: (state, { payload }) => ({ ...state, ...payload }),
    filterCleared: () => UNFILTERED,
  },
});

export const { filterChanged, filterCleared } = filterSlice.actions;
