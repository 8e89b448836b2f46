import { configureStore } from "@reduxjs/toolkit";
import { draftsSlice } from "./drafts";
import { listsSlice } from "./lists";
import { recordsSlice } from "./records";
import { settingsSlice } from "./settings";

// `services` is { releaseStore, device, i18n }, which every thunk receives.
export const createAppStore = (services, settings) =>
  configureStore({
    reducer: {
      drafts: draftsSlice.reducer,
      lists: listsSlice.reducer,
      records: recordsSlice.reducer,
      settings: settingsSlice.reducer,
    },
    preloadedState: { settings: { ...settingsSlice.getInitialState(), ...settings } },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These walk the whole state on every keystroke of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export const makeId =
  () =>
  (dispatch, getState, { device }) =>
    device.newId();
