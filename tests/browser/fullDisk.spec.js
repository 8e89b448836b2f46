// The browser's own storage, full. Node's SQLite fails in another way, and would hide a fault here.
import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { makeBackup } from "../../bench/makeData";
import { onDisk as test } from "./phone";

const NO_SPACE = "The device is out of space. Nothing was changed.";

// With no size, the browser's own quota holds again.
const quotaSetter = async ({ page }) => {
  const client = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  return (quotaSize) => client.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
};

// A start empties the log, and gives back the room that the browser had set aside for it.
const failOnFullDisk = async (phone, work) => {
  const setQuota = await quotaSetter(phone);
  for (const quota of [undefined, 1]) {
    await setQuota(quota);
    await phone.page.reload();
    await expect(phone.button("Back")).toBeVisible();
  }
  await work();
  await phone.text(NO_SPACE).click();
  await setQuota();
};

test("a release goes past its blockers and a Go to complete, with failed writes on the way", async ({
  phone,
  page,
}) => {
  await phone.create({ Owner: "Payments team", "Rollback criteria": "Errors above 1%" });
  for (const title of ["A", "B", "C"]) await phone.addItem(title, { blocking: true });
  await phone.tap("Next stage");
  await phone.sees("Go is blocked");

  await failOnFullDisk(phone, () => phone.item("A").click());
  await expect(phone.item("A")).not.toBeChecked();
  for (const title of ["B", "C"]) await phone.tick(title);
  await expect(phone.button("Go")).toBeDisabled();
  await page.reload();
  await phone.sees("2 of 3 blockers done");
  await phone.tick("A");

  await failOnFullDisk(phone, async () => {
    await phone.fill({ Reason: "All checked" });
    await phone.tap("Go");
  });
  await phone.sees("Ready for a Go");
  await phone.tap("Go");
  await phone.sees("Go stands");
  await page.reload();
  await phone.sees("All checked");

  await failOnFullDisk(phone, () => phone.tap("More actions", "Delete", "Delete release"));
  await phone.card("Spring release").click();
  await phone.tap("Next stage", "Next stage", "Mark deployed", "Next stage", "Close release");
  await expect(phone.button("Next stage")).toBeHidden();
  await phone.sees("Complete");
  await page.reload();
  await phone.sees("Succeeded", "All checked");
});

test("an import on a full disk changes nothing, and works once there is room", async ({
  phone,
  page,
}) => {
  await phone.create();
  await phone.tap("Back", "Settings");
  const backup = await makeBackup(10, 1);
  const replace = async () => {
    await phone.choose(backup);
    await phone.tap("Replace all data");
  };
  const storedReleases = async () =>
    JSON.parse((await phone.download("Export backup")).text).releases;

  await failOnFullDisk(phone, replace);
  expect(await storedReleases()).toHaveLength(1);
  await replace();
  await phone.sees("Backup imported");
  await page.reload();
  expect(await storedReleases()).toHaveLength(10);
});

// The library keeps each file behind a header of 4,096 bytes, which starts with the file's name.
const replaceDatabase = async (bytes) => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const handle of folder.values()) {
    const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
    const isDatabase = new TextDecoder().decode(header).includes(".db\0");
    const file = await handle.createWritable();
    await file.write(new Blob([header, new Uint8Array(isDatabase ? bytes : [])]));
    await file.close();
  }
};

test("an upgrade on a full disk says so, and works once there is room", async ({ phone, page }) => {
  await phone.sees("No releases need attention");
  const setQuota = await quotaSetter(phone);
  await page.goto("/metadata.json");
  const bytes = [...readFileSync("tests/fixtures/version-1.db")];
  // The page before has the files until its worker has gone.
  await expect(() => page.evaluate(replaceDatabase, bytes)).toPass();

  await setQuota(1);
  await page.goto("/releases");
  await phone.sees("The device is out of space");
  await setQuota();
  await phone.tap("Try again");
  const { releases } = JSON.parse(readFileSync("tests/fixtures/version-1.json", "utf8"));
  await phone.tap("設定");
  await phone.pick("English");
  await phone.tap("Back");
  await page.reload();
  await phone.sees("Releases", ...releases.map(({ title }) => title));
});
