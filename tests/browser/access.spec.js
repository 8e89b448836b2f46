import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { ENGLISH_DATE_WORD } from "../support/sampleData";
import { test } from "./phone";
import { tour } from "./tour";

test.describe.configure({ timeout: 600_000 });

// The web build sets sizes in pixels, so a phone's 200% text is imitated rule by rule.
// Unlike on a phone, the pinned bars are not spared.
const doubleText = () => {
  for (const element of document.querySelectorAll("[dir=auto], span, input, textarea")) {
    if (element.dataset.doubled === element.style.fontSize) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = element.dataset.doubled = `${parseFloat(fontSize) * 2}px`;
    if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
  }
};

// Text that sticks out of the screen or of a box that clips it. Sideways scrollers are exempt, and
// so is the ellipsis of a line whose whole text is under Details.
const findCutOffText = () => {
  const cut = [];
  for (const text of document.querySelectorAll("[dir=auto]")) {
    if (!text.textContent || text.closest("[aria-hidden=true]") || !text.checkVisibility())
      continue;
    const inner = text.getBoundingClientRect();
    const shortened = getComputedStyle(text).textOverflow === "ellipsis";
    if (!shortened && text.scrollWidth > text.clientWidth + 8) cut.push(text.textContent);
    let scrolls = false;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === "auto") break;
      scrolls ||= overflowY === "auto";
      const outer = box.getBoundingClientRect();
      const sideways = inner.left < outer.left - 1 || inner.right > outer.right + 1;
      const below = !scrolls && inner.bottom > outer.bottom + 4;
      if (overflowX === "hidden" && (sideways || below)) {
        cut.push(text.textContent);
        break;
      }
    }
  }
  return cut;
};

const findSmallTargets = () =>
  [
    ...document.querySelectorAll(
      "button, [role=tab], [role=radio], [role=checkbox], [role=switch], input",
    ),
  ]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .filter((control) => control.ariaDisabled !== "true")
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent);

for (const language of ["en", "ja"]) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language, viewport: { width: 320, height: 640 } });

    test("every screen passes axe, has thumb-sized targets and fits 320 points", async ({
      phone,
      page,
    }) => {
      await tour(phone, language, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations
          .filter(({ impact }) => ["serious", "critical"].includes(impact))
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        const faults = [
          ...serious,
          ...(await page.evaluate(findCutOffText)),
          ...(await page.evaluate(findSmallTargets)),
          ...(language === "ja"
            ? ((await page.innerText("body")).match(ENGLISH_DATE_WORD) ?? [])
            : []),
        ];
        expect.soft(faults, screen).toEqual([]);
      });
    });

    test("nothing is cut off at 200% text size", async ({ phone, page }) => {
      await page.setViewportSize({ width: 320, height: 844 });
      await tour(phone, language, async (screen) => {
        await page.evaluate(doubleText);
        await page.waitForTimeout(500);
        await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
        expect.soft(await page.evaluate(findCutOffText), screen).toEqual([]);
      });
    });
  });
}
