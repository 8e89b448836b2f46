import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { allReplaced, recordWritten } from "./records";

// The loaded lists and the Releases filter. `revision` tells a list on screen to read again.
export const listsSlice = createSlice({
  name: "lists",
  initialState: { revision: 0, stage: null, search: "", loaded: {} },
  reducers: {
    stageChosen: (state, { payload }) => ({ ...state, stage: payload }),
    searchTyped: (state, { payload }) => ({ ...state, search: payload }),
    listLoaded: (state, { payload: { key, list } }) => ({
      ...state,
      loaded: { ...state.loaded, [key]: list },
    }),
    listDropped: (state, { payload: key }) => {
      delete state.loaded[key];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(recordWritten, allReplaced), (state) => {
      state.revision += 1;
    }),
});

export const { stageChosen, searchTyped, listLoaded, listDropped } = listsSlice.actions;

const PAGE_SIZES = { releases: 15, events: 50 };

// Reads the rows on show again or, with `more`, the page after them.
export const loadList =
  (key, view, query, { more = false } = {}) =>
  async (dispatch, getState, { releaseStore }) => {
    const asked = JSON.stringify(query);
    const shown = () => {
      const list = getState().lists.loaded[key];
      return list?.asked === asked ? list.rows : [];
    };
    const offset = more ? shown().length : 0;
    const limit = PAGE_SIZES[view] && Math.max(PAGE_SIZES[view], more ? 0 : shown().length);
    const page = await releaseStore.list(view, { ...query, offset, limit });
    // The list changed while this page was being read.
    if (more && (offset === 0 || shown().length !== offset)) return;
    const rows = more ? [...shown(), ...page] : page;
    dispatch(listLoaded({ key, list: { asked, rows, hasMore: !!limit && page.length === limit } }));
  };
