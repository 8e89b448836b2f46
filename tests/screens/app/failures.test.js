// What the user sees, and what is logged, when something fails.
import { screen } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { makeBackup } from "../../../bench/makeData";
import { MIGRATIONS } from "../../../data/migrations";
import {
  counts,
  field,
  fill,
  importFile,
  item,
  open,
  openRelease,
  phone,
  sees,
  seesNo,
  settle,
  tab,
  takeLog,
  tap,
  tick,
} from "../../support/app";
import { itemOf } from "../../support/driver";
import { copyOfFixture } from "../../support/fixtures";
import { openTestDatabase, watchRows } from "../../support/sqlite";

const FAILED = "That could not be done. Nothing was changed.";

const fail = (message = "disk I/O error") => {
  throw new Error(message);
};
const failRowsOf = (failing, message) => {
  watchRows(phone.db);
  phone.db.afterRow = (table) => table === failing && fail(message);
};
const recover = () => {
  Object.assign(phone.db, { beforeStatement: null, afterRow: null });
  expect(takeLog()).toMatch(/disk/);
};

describe("a failure", () => {
  test("of a write shows a toast, changes nothing, keeps the draft, and lets the next one work", async () => {
    await openRelease(await phone.data.create({}, [itemOf("A")]));
    const before = await phone.data.exportText();
    failRowsOf("events");
    await tick("A");
    expect(item("A")).not.toBeChecked();
    await tap(FAILED, "Add item");
    await fill({ "Item title": "B" });
    await tap("Save");
    sees(FAILED);
    expect(await phone.data.exportText()).toBe(before);

    recover();
    await tap("Save");
    expect(item("B")).toBeOnTheScreen();
    seesNo(FAILED);
  });

  test("of an import shows a toast and changes nothing", async () => {
    await phone.data.create();
    const before = await phone.data.exportText();
    await open("/settings");
    await importFile(await makeBackup(2, 1));
    for (let turn = 0; turn < 3; turn += 1) await settle();
    failRowsOf("readings", "database or disk is full");
    await tap("Replace all data");
    sees("The device is out of space. Nothing was changed.");
    recover();
    expect(await phone.data.exportText()).toBe(before);
  });

  describe("of a read", () => {
    beforeEach(async () => {
      await phone.data.create();
      await open();
      phone.db.beforeStatement = () => fail();
      await tab("Releases");
      sees("The data could not be read");
      recover();
    });

    test("offers to try again", async () => {
      await tap("Try again");
      sees("Spring release");
    });

    test("is over once a later read succeeds", async () => {
      await fill({ Search: "spring" });
      sees("Spring release");
      await fill({ Search: "" });
      sees("Spring release");
    });

    test("is over on coming back", async () => {
      await tab("Dashboard");
      await tab("Releases");
      sees("Spring release");
    });
  });

  test("to draw a screen offers to try again, and loses no draft", async () => {
    const id = await phone.data.createAt("decision");
    await openRelease(id);
    await fill({ Reason: "Typed" });
    const row = jest.spyOn(require("../../../components/releases/timeline/EventDetail"), "default");
    row.mockImplementation(() => {
      throw new Error("Cannot draw");
    });
    await tab("Timeline");
    sees("Something went wrong");
    expect(takeLog()).toMatch(/Cannot draw/);

    row.mockRestore();
    await tap("Try again");
    await tap(/Spring release/);
    expect(field("Reason")).toHaveDisplayValue("Typed");
  });

  test("to open the database gets its own screen", async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error("file is not a database"));
    await open();
    sees("Your data could not be opened", /reinstall the app.*import a backup/);
    expect(takeLog()).toMatch(/not a database/);
  });

  test("to find room for an upgrade says so", async () => {
    phone.db = openTestDatabase(copyOfFixture("version-1.db"));
    phone.db.beforeStatement = (sql) => sql === "COMMIT" && fail("database or disk is full");
    await open();
    sees("The device is out of space");
    recover();
  });

  test("to know a newer database gets its own screen, and wipes nothing", async () => {
    await phone.data.create();
    phone.db.engine.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await open();
    sees("Update the app");
    expect(takeLog()).toMatch(/newer/);
    expect((await counts()).releases).toBe(1);
  });

  test("to find a release says so", async () => {
    await openRelease("unknown");
    await tap("Show all releases");
    expect(screen).toHavePathname("/releases");
  });
});
