import { configureStore } from "@reduxjs/toolkit";
import { api } from "./api";
import { backupSlice } from "./backup";
import { draftKeeper } from "./draftKeeper";
import { draftsSlice } from "./drafts";
import { filterSlice } from "./filter";

// `services` is { releaseStore, device, i18n }, which every thunk receives.
export const createAppStore = (services, drafts = {}) =>
  configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      backup: backupSlice.reducer,
      drafts: draftsSlice.reducer,
      filter: filterSlice.reducer,
    },
    preloadedState: { drafts },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These walk the whole state on every keystroke of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, draftKeeper(services.releaseStore)),
    // By default, what was read would wait for the next frame before it is drawn.
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
  });

// For what a view needs at once: the time, a new id, the app's version.
export const readDevice =
  () =>
  (dispatch, getState, { device }) =>
    device;
