import { expect } from "@playwright/test";
import { makeBackup } from "../../bench/makeData";
import { onDisk as test } from "./phone";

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
