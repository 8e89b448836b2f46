// Each system's own way to choose a date and a time.
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";
import { createI18n } from "../../../locales";
import {
  counts,
  fill,
  fire,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  restart,
  sees,
  tap,
} from "../../support/app";
import {
  androidDialogs,
  answerAndroidDialogs,
  iosPicker,
  pickDateTime,
} from "../../support/datePicker";
import { setTimeZone } from "../../support/timeZone";

const openNewRelease = async () => {
  await open("/release-form");
  await fill({ Title: "Spring", "Service name": "api" });
};

test.each([
  ["America/Los_Angeles", 22, 0, "2027-01-16T06:00:00.000Z", /Jan 15.*10:00 PM/],
  ["Asia/Tokyo", 0, 30, "2027-01-14T15:30:00.000Z", /Jan 15.*12:30 AM/],
])("the 15th in %s stays the 15th", async (zone, hour, minute, stored, shown) => {
  setTimeZone(zone);
  await openNewRelease();
  await pickDateTime("Scheduled time", new Date(2027, 0, 15, hour, minute, 17));
  await tap("Save", "More actions", "Edit", "Save");
  sees(shown);
  expect((await onlyRelease()).release.scheduledAt).toBe(stored);
  expect((await counts()).events).toBe(1);
});

test("the deploy time can be corrected, but not into the future, nor unasked to before the Go", async () => {
  await openRelease(await phone.data.createAt("monitoring"), "Monitoring");
  await tap("Correct the deploy time");
  await pickDateTime("Deployed", new Date(2027, 0, 11));
  await tap("Save");
  sees("This cannot be in the future.");
  await pickDateTime("Deployed", new Date(2027, 0, 10, 9, 15));
  await tap("Save", "Use this time");
  expect((await onlyRelease()).release.deployedAt).toBe("2027-01-10T09:15:00.000Z");
});

test.each(
  Platform.select({
    ios: [["picker", () => fire(iosPicker(), "pickerDismiss")]],
    android: [
      ["date dialog", () => answerAndroidDialogs("Scheduled time", {})],
      ["time dialog", () => answerAndroidDialogs("Scheduled time", { date: new Date(2030, 0, 1) })],
    ],
  }),
)("dismissing the %s keeps the time", async (_, dismiss) => {
  await openNewRelease();
  await pickDateTime("Scheduled time", new Date(2027, 0, 15, 14, 30));
  await dismiss();
  await tap("Save");
  expect((await onlyRelease()).release.scheduledAt).toBe("2027-01-15T14:30:00.000Z");
});

describe("with the app in Japanese on an English phone", () => {
  const openInJapanese = async (uses24hourClock) => {
    getCalendars.mockReturnValue([{ uses24hourClock }]);
    await open("/settings");
    await pick("日本語");
    await restart("/release-form");
  };

  if (Platform.OS === "ios") {
    test.each([
      [false, "ja@hours=h12"],
      [true, "ja@hours=h23"],
    ])("a 24-hour setting of %s gives the picker the locale %s", async (setting, locale) => {
      await openInJapanese(setting);
      expect(iosPicker()).toHaveProp("locale", locale);
    });
  } else {
    test("the dialogs cancel in Japanese, and leave 12 or 24 hours to the phone", async () => {
      await openInJapanese(false);
      await pickDateTime(createI18n("ja").t("field.scheduledAt"), new Date(2027, 0, 15));
      for (const dialog of Object.values(androidDialogs)) {
        const [{ dialogButtons, is24Hour }] = dialog.mock.lastCall;
        expect(dialogButtons.negative.label).toBe("キャンセル");
        expect(is24Hour).toBeUndefined();
      }
    });
  }
});
