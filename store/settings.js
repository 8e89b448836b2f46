import { setClock } from "../locales";

// i18next holds the current language, so Redux keeps no copy.
export const chooseLanguage =
  (value) =>
  async (dispatch, getState, { releaseStore, i18n }) => {
    await releaseStore.save("setting", "language", () => ({ setting: { id: "language", value } }));
    await i18n.changeLanguage(value);
  };

export const followPhoneClock =
  () =>
  (dispatch, getState, { device, i18n }) => {
    // Announcing the language again redraws every text.
    if (setClock(i18n, device.uses24HourClock())) i18n.changeLanguage(i18n.language);
  };

export const readAppVersion =
  () =>
  (dispatch, getState, { device }) =>
    device.appVersion;

// The phone's 12 or 24-hour setting: true, false, or null when it does not say.
export const readUses24HourClock =
  () =>
  (dispatch, getState, { device }) =>
    device.uses24HourClock();
