import { expect } from "@playwright/test";
import { makeBackup } from "../../bench/makeData";
import { launchOptions, PHONE } from "./chromium";
import { test } from "./phone";

// A profile on disk. A private window holds the database in memory, and takes minutes to grow it.
test.use({
  context: async ({ playwright, baseURL }, run, testInfo) => {
    const options = { ...launchOptions, ...PHONE, baseURL };
    const profile = testInfo.outputPath("profile");
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    await run(context);
    await context.close();
  },
});

test("a backup of 1,000 releases imports and exports, showing its progress", async ({
  phone,
  page,
}) => {
  const backup = await makeBackup(1000, 5);
  await phone.tap("Settings");
  await phone.choose(backup);
  await phone.button("Replace all data").click({ timeout: 120_000 });
  await expect(page.getByRole("progressbar", { name: "Importing…" })).toBeVisible();
  await expect(phone.text("Backup imported")).toBeVisible({ timeout: 120_000 });
  const { text } = await phone.download("Export backup");
  const rowsOf = (file) => file.slice(file.indexOf("\n"));
  expect(rowsOf(text) === rowsOf(backup)).toBe(true);
});
