// What the user sees when the database refuses.
import { screen } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { makeBackup } from "../../bench/makeData";
import { MIGRATIONS } from "../../data/migrations";
import {
  counts,
  fill,
  importFile,
  item,
  open,
  openRelease,
  phone,
  sees,
  settle,
  tab,
  tap,
  tick,
} from "../support/app";
import { itemOf } from "../support/driver";
import { isWrite } from "../support/sqlite";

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
    phone.db.engine.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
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
