import { createSelector, createSlice } from "@reduxjs/toolkit";
import { itemsOfPhase } from "../rules/checklist";

// Releases and templates that have been opened, by kind and id. Null is one that does not exist.
const initialState = { release: {}, template: {} };

const put = (state, { payload: { kind, id, record } }) => ({
  ...state,
  [kind]: { ...state[kind], [id]: record },
});

export const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: { recordLoaded: put, recordWritten: put, allReplaced: () => initialState },
});

export const { recordLoaded, recordWritten, allReplaced } = recordsSlice.actions;

export const selectRecord = (state, kind, id) =>
  Object.hasOwn(state.records[kind], id) ? state.records[kind][id] : undefined;

export const selectRelease = (state, id) => selectRecord(state, "release", id);

// Every row looks itself up after every change, so the look-up must not be a search.
export const indexById = createSelector(
  [(rows) => rows],
  (rows) => new Map(rows?.map((row) => [row.id, row])),
);

export const selectItemOrder = createSelector(
  [(items) => items, (items, phase) => phase],
  (items, phase) => itemsOfPhase(items ?? [], phase).map(({ id }) => id),
);

export const loadRecord =
  (kind, id) =>
  async (dispatch, getState, { releaseStore }) => {
    dispatch(recordLoaded({ kind, id, record: await releaseStore.get(kind, id) }));
  };

// `change(stored, context)` runs inside the store's queued write, on what is stored at that moment.
export const writeRecord = (kind, id, change) => async (dispatch, getState, services) => {
  const { releaseStore, device } = services;
  const record = await releaseStore.save(kind, id, (stored) =>
    change(stored, { now: device.now(), newId: device.newId, i18n: services.i18n }),
  );
  dispatch(recordWritten({ kind, id, record }));
  return record;
};

export const deleteRecord =
  (kind, id) =>
  async (dispatch, getState, { releaseStore }) => {
    await releaseStore.delete(kind, id);
    dispatch(recordWritten({ kind, id, record: null }));
  };
