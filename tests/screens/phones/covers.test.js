// While all of the data is being rewritten, its progress covers the app.
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { importFile, open, phone, pressBackButton, sees, settle, tap } from "../../support/app";
import { copyOfFixture, fixtureText } from "../../support/fixtures";
import { openTestDatabase } from "../../support/sqlite";

// Holds up the writing of events, and returns what lets it go on.
const holdEvents = () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.db.beforeStatement = (sql) => sql.includes("INTO events") && held;
  return async () => {
    await act(async () => release());
    await settle();
  };
};
const buttons = () => screen.queryAllByRole("button");

test("an import leaves nothing to tap until it is done", async () => {
  await phone.data.create();
  await open("/settings");
  await importFile(await phone.data.exportText());
  const goOn = holdEvents();
  await tap("Replace all data");
  if (Platform.OS === "android") await pressBackButton();
  sees("Importing…");
  expect(buttons()).toEqual([]);
  expect(screen).toHavePathname("/settings");

  await goOn();
  sees("Backup imported");
  expect(buttons()).not.toEqual([]);
});

test("a migration shows how far it has come, and then the releases", async () => {
  phone.db = openTestDatabase(copyOfFixture("version-1.db"));
  const goOn = holdEvents();
  await open("/releases");
  sees("Updating your data…", /^[1-9]\d%$/);

  await goOn();
  sees(...JSON.parse(fixtureText("version-1.json")).releases.map(({ title }) => title));
});
