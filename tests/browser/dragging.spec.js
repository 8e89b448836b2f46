// The browser's sortable list, in the template editor.
import { expect } from "@playwright/test";
import { test } from "./phone";

const STEPS = ["Step 0", "Step 1", "Step 2", "Step 3"];

test("a drop moves a row, and a cancelled touch does not", async ({ phone, page, context }) => {
  await phone.tab("Templates");
  await phone.tap("New template", "Paste items");
  await phone.fill({ "Text to paste": STEPS.map((step) => `- [ ] ${step}`).join("\n") });
  await phone.tap("Add items");
  const rows = page.locator("[data-row]");
  await expect(rows).toContainText(STEPS);
  await page.getByTestId("tap-shield").waitFor({ state: "detached" });
  await rows.last().scrollIntoViewIfNeeded();

  const client = await context.newCDPSession(page);
  const drag = async (from, to, ending) => {
    const start = await page.getByTestId("drag-handle").nth(from).boundingBox();
    const end = await page.getByTestId("drag-handle").nth(to).boundingBox();
    const touch = async (type, ...touchPoints) => {
      await client.send("Input.dispatchTouchEvent", { type, touchPoints });
      await page.waitForTimeout(60);
    };
    const at = (part) => ({ x: start.x + 20, y: start.y + 20 + (end.y - start.y) * part });
    await touch("touchStart", at(0));
    for (let step = 1; step <= 15; step += 1) await touch("touchMove", at(step / 15));
    await touch(ending);
  };

  await drag(3, 1, "touchCancel");
  await drag(0, 2, "touchEnd");
  await expect(rows).toContainText(["Step 1", "Step 2", "Step 0", "Step 3"]);
});
