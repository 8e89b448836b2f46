import { setClock } from "../locales";

// i18next holds the current language, so Redux keeps no copy.
export const chooseLanguage =
  (value) =>
  async (dispatch, getState, { releaseStore, i18n }) => {
    await releaseStore.save("setting", "language", () => ({ setting: { id: "language", value } }));
    await i18n.changeLanguage(value);
  };

// Takes up the phone's time zone, and its 12 or 24-hour setting.
export const followPhoneClock =
  () =>
  (dispatch, getState, { device, i18n }) => {
    device.followTimeZone();
    setClock(i18n, device.uses24HourClock());
    // Announcing the language again redraws every text.
    i18n.changeLanguage(i18n.language);
  };
