// What differs between iOS and Android, and what the phone can refuse.
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { getLocales } from "expo-localization";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { makeBackup } from "../../bench/makeData";
import {
  counts,
  field,
  fill,
  fire,
  importFile,
  item,
  lastShared,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  PICKED_COPY,
  pressBackButton,
  restart,
  sees,
  seesNo,
  settle,
  tab,
  tap,
  tick,
} from "../support/app";
import { itemOf } from "../support/driver";
import { disk } from "../support/fileSystemStandIn";
import { isWrite } from "../support/sqlite";
import { setTimeZone } from "../support/timeZone";

describe("the date and time", () => {
  const pickLocalTime = async (date, hour, minute) => {
    const both = new Date(2027, 0, date, hour, minute, 17);
    if (Platform.OS === "ios")
      return fire(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, both);
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ mode, onValueChange }) =>
        onValueChange(
          {},
          mode === "date" ? new Date(2027, 0, date, 9) : new Date(2027, 0, 1, hour, minute),
        ),
      );
    return tap(/^Scheduled time/);
  };

  test.each([
    ["America/Los_Angeles", 22, 0, "2027-01-16T06:00:00.000Z", "Fri, Jan 15, 2027, 10:00 PM"],
    ["Asia/Tokyo", 0, 30, "2027-01-14T15:30:00.000Z", "Fri, Jan 15, 2027, 12:30 AM"],
  ])("row 4: the 15th in %s stays the 15th", async (zone, hour, minute, stored, shown) => {
    setTimeZone(zone);
    await open("/release-form");
    await fill({ Title: "Spring", "Service name": "api" });
    await pickLocalTime(15, hour, minute);
    await tap("Save", "More actions", "Edit", "Save");
    sees(shown);
    expect((await onlyRelease()).release.scheduledAt).toBe(stored);
    expect((await counts()).events).toBe(1);
  });

  test("the deploy time can be corrected, but not into the future", async () => {
    await openRelease(
      await phone.data.bringTo(await phone.data.create(), "monitoring"),
      "Monitoring",
    );
    await tap("Correct the deploy time");
    const choose = (time) =>
      fire(
        screen.UNSAFE_getByProps({ name: "deployedAt" }).findByProps({ label: "Deployed" }),
        "change",
        time,
      );
    await choose("2027-01-11T00:00:00.000Z");
    await tap("Save");
    sees("This cannot be in the future.");
    await choose("2027-01-10T08:05:00.000Z");
    await tap("Save");
    sees("Sun, Jan 10, 2027, 8:05 AM");
  });
});

if (Platform.OS === "android") {
  test.each(["date", "time"])("dismissing the %s dialog keeps the time", async (dismissed) => {
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ mode, onValueChange, onDismiss }) =>
        mode === dismissed ? onDismiss() : onValueChange({}, new Date(2030, 0, 1)),
      );
    await open("/release-form");
    await tap(/^Scheduled time/);
    sees("Sun, Jan 10, 2027, 10:00 AM");
  });

  test("the back button closes the topmost thing, and asks before typed text is lost", async () => {
    const id = await phone.data.create();
    await openRelease(id);
    await tap("More actions");
    await pressBackButton();
    seesNo("Share as Markdown");

    await tap("Add item");
    await fill({ "Item title": "Half typed" });
    await pressBackButton();
    sees("Discard your changes?");
    await pressBackButton();
    expect(field("Item title")).toHaveDisplayValue("Half typed");
    await pressBackButton();
    await tap("Discard changes", "More actions", "Edit");

    await fill({ Title: "Changed" });
    await pressBackButton();
    await tap("Discard changes");
    expect(screen).toHavePathname(`/release/${id}`);
    await pressBackButton();
    expect(screen).toHavePathname("/");
  });
}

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
    sees("Language", "Version 1.0.0", /only on this device/, /Export backup is the way to keep it/);
  });
});

describe("a failure", () => {
  test("of a write shows a toast, changes nothing, keeps the draft, and lets the next one work", async () => {
    await openRelease(await phone.data.create({}, [itemOf("A")]));
    const before = await phone.data.exportText();
    phone.db.beforeStatement = (sql) => {
      if (sql.includes("INSERT INTO events")) throw new Error("disk I/O error");
    };
    await tick("A");
    expect(item("A")).not.toBeChecked();
    await tap(/Nothing was changed/, "Add item");
    await fill({ "Item title": "B" });
    await tap("Save");
    sees("That could not be done. Nothing was changed.");
    expect(await phone.data.exportText()).toBe(before);

    phone.db.beforeStatement = null;
    await tap("Save");
    expect(item("B")).toBeOnTheScreen();
  });

  test("of an import shows a toast and changes nothing", async () => {
    await phone.data.create();
    const before = await phone.data.exportText();
    await open("/settings");
    await importFile(await makeBackup(2, 1));
    for (let turn = 0; turn < 3; turn += 1) await settle();
    phone.db.beforeStatement = (sql) => {
      if (isWrite(sql) && sql.includes("INTO readings"))
        throw new Error("database or disk is full");
    };
    await tap("Replace all data");
    sees("The device is out of space. Nothing was changed.");
    expect(await phone.data.exportText()).toBe(before);
  });

  test("of a read offers to try again", async () => {
    await open();
    phone.db.beforeStatement = () => Promise.reject(new Error("disk I/O error"));
    await tab("Releases");
    phone.db.beforeStatement = null;
    await tap("Try again");
    sees("No releases yet");
  });

  test("to open the database gets its own screen", async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error("file is not a database"));
    await open();
    sees("Your data could not be opened");
  });

  test("to know a newer database gets its own screen, and wipes nothing", async () => {
    await phone.data.create();
    phone.db.engine.exec("PRAGMA user_version = 2");
    await open();
    sees("Update the app");
    expect((await counts()).releases).toBe(1);
  });

  test("to find a release says so", async () => {
    await openRelease("unknown");
    await tap("Show all releases");
    expect(screen).toHavePathname("/releases");
  });
});

describe("files", () => {
  beforeEach(async () => {
    await phone.data.create();
    await open("/settings");
  });

  test("a cancelled pick, and a cancelled preview, change nothing and leave no copy", async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await tap("Import backup");
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: true });
    await importFile(await makeBackup(3, 1));
    sees("1 → 3", /exported on Fri, Jan 1, 2027/);
    await tap("Cancel");
    expect((await counts()).releases).toBe(1);
    expect(disk.files.has(PICKED_COPY)).toBe(false);
  });

  test("only the latest export stays in the cache, also when sharing is unavailable", async () => {
    await tap("Export backup");
    const first = lastShared().name;
    seesNo(/saved/i);
    jest.advanceTimersByTime(5000);
    isAvailableAsync.mockResolvedValue(false);
    await tap("Export backup");
    sees(/Sharing is not available/);
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect([...disk.files.keys()]).toEqual([expect.not.stringContaining(first)]);
  });

  test("an export onto a full disk says so, and keeps the previous one", async () => {
    await tap("Export backup");
    const kept = new Map(disk.files);
    disk.full = true;
    await tap("Export backup");
    sees(/out of space/);
    expect(disk.files).toEqual(kept);
  });

  test("a large backup is written and read in small pieces", async () => {
    await importFile(await makeBackup(100, 1));
    await tap("Replace all data", "Export backup");
    expect(JSON.parse(lastShared().text).releases).toHaveLength(100);
    expect(disk.largestPiece).toBeLessThan(lastShared().text.length / 8);
  });
});
