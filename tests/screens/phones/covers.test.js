// While all of the data is read or rewritten, its progress covers the app.
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { importFile, open, phone, pressBackButton, sees, settle, tap } from "../../support/app";
import { copyOfFixture, fixtureText } from "../../support/fixtures";
import { openTestDatabase } from "../../support/sqlite";

// Holds up the statements that have `words`, and returns what lets it go on.
const holdAt = (words) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.db.beforeStatement = (sql) => sql.includes(words) && held;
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
  const goOn = holdAt("INTO events");
  await tap("Replace all data");
  if (Platform.OS === "android") await pressBackButton();
  sees("Importing…");
  expect(buttons()).toEqual([]);
  expect(screen).toHavePathname("/settings");

  await goOn();
  sees("Backup imported");
  expect(buttons()).not.toEqual([]);
});

test("an export shows its progress, and leaves no release to open meanwhile", async () => {
  await phone.data.create();
  await open("/settings");
  const goOn = holdAt("FROM events WHERE seq >");
  await tap("Export backup");
  sees("Exporting…");
  expect(buttons()).toEqual([]);

  await goOn();
  expect(buttons()).not.toEqual([]);
});

test("a migration shows how far it has come, and then the releases", async () => {
  phone.db = openTestDatabase(copyOfFixture("version-1.db"));
  const goOn = holdAt("INTO events");
  await open("/releases");
  sees("Updating your data…", /^[1-9]\d%$/);

  await goOn();
  sees(...JSON.parse(fixtureText("version-1.json")).releases.map(({ title }) => title));
});
