// The share sheet and the file picker, and what they leave on the disk.
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { makeBackup } from "../../../bench/makeData";
import {
  counts,
  importFile,
  lastShared,
  open,
  openRelease,
  phone,
  restart,
  sees,
  seesNo,
  tab,
  takeLog,
  tap,
} from "../../support/app";
import { USERS_FILE, willCancelPick, willPick } from "../../support/filePicker";
import { disk } from "../../support/fileSystemStandIn";

let backup;
beforeAll(async () => {
  backup = await makeBackup(3, 1);
});

const HOUR_MS = 60 * 60 * 1000;
const onDisk = () => [...disk.files.keys()];
const shared = () => shareAsync.mock.calls.map(([uri]) => uri);

const openSettings = async () => {
  await phone.data.create();
  await open("/settings");
};

describe("an import", () => {
  beforeEach(openSettings);

  test.each([
    ["is confirmed", () => backup, "Replace all data", 3],
    ["is cancelled at the preview", () => backup, "Cancel", 1],
    ["is refused", () => "{ not JSON", /^Backup could not be read/, 1],
  ])("that %s leaves the user's file as it was, and no copy", async (_, make, answer, releases) => {
    const text = make();
    await importFile(text);
    await tap(answer);
    expect((await counts()).releases).toBe(releases);
    expect(onDisk()).toEqual([USERS_FILE]);
    expect(disk.files.get(USERS_FILE).toString()).toBe(text);
  });

  test("replaces what a release that was open before it showed", async () => {
    const id = await phone.data.create({ title: "Before" });
    await restart(`/release/${id}`);
    await tap("Back", "Settings");
    await importFile((await phone.data.exportText()).replace('"Before"', '"After"'));
    await tap("Replace all data", "Back");
    await tab("Releases");
    await tap(/After/);
    sees("After");
    seesNo("Before");
  });

  test("that is cancelled in the picker changes nothing, and shows no error", async () => {
    const before = await phone.data.exportText();
    willCancelPick();
    await tap("Import backup");
    seesNo(/could not|^Replace all data/);
    expect(await phone.data.exportText()).toBe(before);
  });

  test("of a video is refused by its size, without a copy in the cache", async () => {
    // A copy would fail on this disk, and be reported instead.
    disk.full = true;
    willPick({ length: 4e9 });
    await tap("Import backup");
    sees(/^Backup could not be read.* MB/);
    expect(onDisk()).toEqual([USERS_FILE]);
  });

  test("says so when the disk has no room for it", async () => {
    willPick(Buffer.from(backup));
    disk.full = true;
    await tap("Import backup");
    sees(/out of space/);
    expect(takeLog()).toMatch(/no room/);
    expect(onDisk()).toEqual([USERS_FILE]);
  });

  if (Platform.OS === "android") {
    test("reads a cloud drive's file, which has no size and cannot seek", async () => {
      disk.piped.add(USERS_FILE);
      willPick(Buffer.from(backup), { size: null });
      await tap("Import backup", "Replace all data");
      expect((await counts()).releases).toBe(3);
    });
  }
});

describe("an export", () => {
  beforeEach(openSettings);

  // Both systems answer a dismissed sheet just as they answer a share.
  test("whose sheet is dismissed keeps the file, and claims neither success nor failure", async () => {
    await tap("Export backup");
    expect(JSON.parse(lastShared().text).releases).toHaveLength(1);
    expect(lastShared().options).toEqual({ mimeType: "application/json" });
    seesNo(/saved|could not/i);
  });

  test("stays in the cache when sharing is unavailable", async () => {
    isAvailableAsync.mockResolvedValue(false);
    await tap("Export backup");
    sees(/Sharing is not available/);
    expect(shareAsync).not.toHaveBeenCalled();
    expect(onDisk()).toHaveLength(1);
  });

  test("clears those that are more than a day old, and no others", async () => {
    for (const hours of [0, 23, 2]) {
      jest.setSystemTime(Date.now() + hours * HOUR_MS);
      await tap("Export backup");
    }
    expect(shared()).toHaveLength(3);
    expect(onDisk()).toEqual(shared().slice(1));
  });

  test("onto a full disk says so in any system language, and keeps the previous one", async () => {
    await tap("Export backup");
    const kept = new Map(disk.files);
    disk.full = true;
    await tap("Export backup");
    sees(/out of space/);
    expect(disk.files).toEqual(kept);
    expect(takeLog()).toMatch(/no room/);
  });
});

test("a second share of a release leaves the first one's file as it was", async () => {
  await openRelease(await phone.data.create());
  await tap("More actions", "Share as Markdown", "More actions", "Share as Markdown");
  expect(onDisk()).toHaveLength(2);
  expect(onDisk()).toEqual(shared());
});

test("a large backup is written and read in small pieces", async () => {
  await openSettings();
  await importFile(await makeBackup(100, 1));
  await tap("Replace all data", "Export backup");
  expect(JSON.parse(lastShared().text).releases).toHaveLength(100);
  expect(disk.largestPiece).toBeLessThan(lastShared().text.length / 8);
});
