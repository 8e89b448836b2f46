// What the app takes from the phone: its keypads, language, clock, clipboard and database.
import { act, fireEvent } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { setStringAsync } from "expo-clipboard";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";
import { device } from "../../../device";
import {
  field,
  importFile,
  leaveApp,
  open,
  openRelease,
  phone,
  pick,
  restart,
  returnToApp,
  sees,
  seesNo,
  storedDrafts,
  tab,
  tap,
} from "../../support/app";
import { itemOf } from "../../support/driver";
import { setTimeZone } from "../../support/timeZone";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

test("a reading's keypad has a minus key", async () => {
  await openRelease(await phone.data.create(), "Monitoring");
  await tap("Add metric");
  expect(field("Threshold").props.keyboardType).toBe(
    { ios: "numbers-and-punctuation", android: "numeric" }[Platform.OS],
  );
});

describe("the language", () => {
  test("follows the phone at first, then the choice, which an import keeps", async () => {
    getLocales.mockReturnValue([{ languageCode: "ja" }]);
    await phone.data.create({}, [itemOf("A")]);
    await open("/releases");
    await tap(/Spring release/);
    await tab("タイムライン");
    sees("1項目を貼り付けて追加", "2027年1月10日(日)");
    await tap("戻る", "設定");
    await pick("English");
    await importFile(await phone.data.exportText());
    await tap("Replace all data");
    await restart("/settings");
    sees("Language", "Version 1.1.0", /only on this device/, /Export backup is the way to keep it/);
  });
});

test.each([true, false, null])("a 24-hour setting of %s is passed on", (uses24hourClock) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  expect(device.uses24HourClock()).toBe(uses24hourClock);
});

test("text is copied, and a clipboard that refuses it is an error", async () => {
  await device.copyText("Go");
  expect(phone.clipboard).toBe("Go");
  setStringAsync.mockResolvedValueOnce(false);
  await expect(device.copyText("No-Go")).rejects.toThrow(/refused/);
});

test("the database works in a second runtime of the same process", async () => {
  await phone.data.create();
  await open();
  await restart("/releases");
  sees("Spring release");
});

test("a draft is written at once when the app goes to the background, and never by a keystroke", async () => {
  await open("/release-form");
  await act(async () => fireEvent.changeText(field("Title"), "Typed"));
  expect(await storedDrafts()).toEqual([]);
  await leaveApp();
  expect(await storedDrafts()).toMatchObject([{ edits: { title: "Typed" } }]);
});

describe("on a return in another time zone", () => {
  test("rows that were already drawn take its times and days", async () => {
    setTimeZone("Asia/Tokyo");
    jest.setSystemTime(new Date("2027-01-10T01:20:00Z"));
    const id = await phone.data.create({}, [itemOf("A")]);
    await phone.data.tick(id, "A");
    await openRelease(id, "Timeline");
    sees("10:20 AM", "Sunday, January 10, 2027");
    await leaveApp();
    setTimeZone("America/New_York");
    await returnToApp();
    sees("8:20 PM", "Saturday, January 9, 2027");
    seesNo("10:20 AM");
    await tab("Checklist");
    sees("8:20 PM");
  });

  test("the app starts again, since Hermes would keep the old zone", async () => {
    await open();
    await returnToApp();
    expect(reloadAppAsync).not.toHaveBeenCalled();
    getCalendars.mockReturnValue([{ timeZone: "America/New_York" }]);
    await returnToApp();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
