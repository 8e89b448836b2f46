import { readFile, writeFile } from "node:fs/promises";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as base, expect } from "@playwright/test";
import { createI18n } from "../../locales";
import { launchOptions, PHONE } from "./chromium";

// Uses the web build by its accessible names, as a person would.
export const phoneOf = (page) => {
  const named = (role) => (name) => page.getByRole(role, { name, exact: true });
  // A tab's name goes on when it marks trouble, and that of Next stage names its move.
  const leading = (role) => (name) =>
    page.getByRole(role, { name: new RegExp(`^${name.replace(/[^\p{L}\d]/gu, "\\$&")}(, |$)`) });
  const [button, field] = [leading("button"), named("textbox")];
  const tap = async (...names) => {
    for (const name of names) await button(name).click();
  };
  const text = (words) => page.getByText(words).filter({ visible: true }).first();
  const item = (title) => page.getByRole("checkbox", { name: `${title},` });
  const download = async (name) => {
    const [file] = await Promise.all([
      page.waitForEvent("download", { timeout: 120_000 }),
      tap(name),
    ]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
  };
  const choose = async (content, name = "Import backup") => {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(name)]);
    const folder = mkdtempSync(path.join(tmpdir(), "release-pick-"));
    page.once("close", () => rmSync(folder, { recursive: true }));
    const file = path.join(folder, "backup.txt");
    await writeFile(file, content);
    await chooser.setFiles(file);
  };
  const sees = async (...all) => {
    for (const words of all) await expect(text(words)).toBeVisible();
  };
  const fill = async (values) => {
    for (const [name, value] of Object.entries(values)) await field(name).fill(value);
  };

  return {
    page,
    button,
    field,
    tap,
    text,
    item,
    download,
    choose,
    sees,
    fill,
    tab: (name) => leading("tab")(name).click(),
    pick: (name) => named("radio")(name).click(),
    card: (title) => page.getByRole("button", { name: title }).first(),
    tick: async (title) => {
      await item(title).click();
      await expect(item(title)).toBeChecked();
    },
    addItem: async (title, { blocking } = {}) => {
      await tap("Add item");
      await fill({ "Item title": title });
      if (blocking) await named("checkbox")("Blocking").click();
      await tap("Save");
      await expect(field("Item title")).toBeHidden();
    },
    create: async (values) => {
      await tap("New release");
      await fill({ Title: "Spring release", "Service name": "checkout", ...values });
      await tap("Save");
      await expect(button("Next stage")).toBeVisible();
    },
    // Starts and ends on a tab.
    restore: async (backup, language = "en") => {
      const { t } = createI18n(language);
      await tap(t("settings.title"));
      await choose(backup, t("backup.import"));
      await button(t("backup.replace")).click({ timeout: 120_000 });
      await expect(text(t("toast.imported"))).toBeVisible({ timeout: 120_000 });
      await tap(t("common.back"));
    },
  };
};

// Every test starts on an empty database, and fails on a script error or an outside request.
export const test = base.extend({
  phone: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Outside request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.goto("/");
    await run(phoneOf(page));
    expect(faults).toEqual([]);
  },
});

// A profile on disk. A private window holds the database in memory, and takes minutes to grow it.
export const onDisk = test.extend({
  context: async ({ playwright, baseURL }, run, testInfo) => {
    const options = { ...launchOptions, ...PHONE, baseURL };
    const profile = testInfo.outputPath("profile");
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    await run(context);
    await context.close();
  },
});
