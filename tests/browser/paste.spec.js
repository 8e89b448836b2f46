import { readFileSync } from "node:fs";
import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { createI18n } from "../../locales";
import { test } from "./phone";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const boxes = (count) =>
  Array.from({ length: count }, (_, index) => `- [ ] Step ${index}`).join("\n");

// Through the clipboard, into the field that has the focus, as a person would.
const paste = async (phone, text, language = "en") => {
  const { t } = createI18n(language);
  await phone.tap(t("release.new"));
  await phone.fill({ [t("field.title")]: "Spring release", [t("field.serviceName")]: "checkout" });
  await phone.tap(t("common.save"), t("paste.title"));
  await expect(phone.field(t("field.text"))).toBeFocused();
  await phone.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await phone.page.keyboard.press("ControlOrMeta+V");
};

test("40 items under “before” and “after” reach their phases with 2 taps and one paste", async ({
  phone,
  page,
}) => {
  await paste(phone, `## Before\n${boxes(25)}\n## After\n${boxes(15)}`);
  await phone.tap("Add items");
  await expect(phone.field("Text to paste")).toBeHidden();

  await page.goto("/settings");
  const { releaseItems } = JSON.parse((await phone.download("Export backup")).text);
  expect(releaseItems.map(({ phase, section }) => `${section} ${phase}`).sort()).toEqual([
    ...Array(15).fill("After post"),
    ...Array(25).fill("Before pre"),
  ]);
});

test("the count of Left out leads to it from the middle of 500 rows", async ({ phone, page }) => {
  await paste(phone, `${boxes(500)}\n\nAsk Ops first.`);
  await page.getByRole("checkbox", { name: "Step 25", exact: true }).scrollIntoViewIfNeeded();
  await expect(phone.field("Text to paste")).not.toBeInViewport();
  await phone.tap("Left out: 1");
  await expect(phone.button("Make an item: Ask Ops first.")).toBeInViewport();
});

test("the preview draws further rows though the browser is never idle", async ({ phone, page }) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();
  await paste(phone, boxes(500));
  await expect(page.getByRole("checkbox", { name: "Step 25", exact: true })).toBeAttached();
});

test("a tap on the drawn switch makes its row blocking", async ({ phone, page }) => {
  await paste(phone, "Tag");
  await page.getByRole("switch").click({ position: { x: 30, y: 15 } });
  await expect(page.getByRole("switch", { name: "Blocking: Tag" })).toBeChecked();
});

test("a long path wraps within its row", async ({ phone, page }) => {
  const path = "apps/storefront/src/constants/release/checkout/version.js";
  await paste(phone, `- [ ] ${path}`);
  const row = page.getByRole("checkbox", { name: path });
  expect(await row.evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
});

test("a text over the limit is refused without being laid out", async ({ phone }) => {
  await paste(phone, boxes(50_000));
  await phone.sees("more than 200,000 characters");
  await expect(phone.field("Text to paste")).toBeEmpty();
});

for (const language of ["en", "ja"]) {
  test.describe(`in ${language}`, () => {
    // Tall enough for the list to draw every row.
    test.use({ locale: language, viewport: { width: 320, height: 2200 } });

    test("the preview passes axe, and its targets are thumb-sized and fit 320 points", async ({
      phone,
      page,
    }) => {
      await paste(phone, readFileSync(`tests/fixtures/runbook.${language}.md`, "utf8"), language);
      await expect(page.getByRole("checkbox", { name: /queue|キュー/ })).toBeVisible();

      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual(
        [],
      );
      for (const role of ["button", "radio", "checkbox", "switch"]) {
        const misfits = await page.getByRole(role).evaluateAll((controls) =>
          controls.flatMap((control) => {
            const { width, height, right } = control.getBoundingClientRect();
            return Math.min(width, height) < 44 || right > 320 ? control.textContent : [];
          }),
        );
        expect(misfits).toEqual([]);
      }
    });
  });
}
