import { createSlice } from "@reduxjs/toolkit";
import { firstLanguage } from "../locales";

export const settingsSlice = createSlice({
  name: "settings",
  // `backupTask` is { step, percent } while an export or an import runs.
  initialState: { detailsHidden: false, backupTask: null },
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { settingsChanged } = settingsSlice.actions;

// Until a language is chosen, the app follows the phone.
export const readSettings = async (releaseStore, device) => {
  const stored = async (id) => (await releaseStore.get("setting", id))?.setting.value;
  return {
    language: (await stored("language")) ?? firstLanguage(device.preferredLanguages()),
    detailsHidden: (await stored("detailsHidden")) ?? false,
  };
};

const storeSetting = (releaseStore, id, value) =>
  releaseStore.save("setting", id, () => ({ setting: { id, value } }));

export const saveSetting =
  (id, value) =>
  async (dispatch, getState, { releaseStore }) => {
    await storeSetting(releaseStore, id, value);
    dispatch(settingsChanged({ [id]: value }));
  };

// i18next holds the current language, so Redux keeps no copy.
export const chooseLanguage =
  (language) =>
  async (dispatch, getState, { releaseStore, i18n }) => {
    await storeSetting(releaseStore, "language", language);
    await i18n.changeLanguage(language);
  };

export const readAppVersion =
  () =>
  (dispatch, getState, { device }) =>
    device.appVersion;
