// The browser's sortable list.
import { expect } from "@playwright/test";
import { test } from "./phone";

const steps = (...numbers) => numbers.map((number) => `Step ${number}`);
const pasteSteps = async (phone, count) => {
  await phone.tap("Paste items");
  await phone.fill({ "Text to paste": steps(...Array(count).keys()).join("\n") });
  await phone.tap("Add items");
};

const drag = async (page, from, to, ending = "touchEnd") => {
  const handle = (index) => page.getByTestId("drag-handle").nth(index);
  await page.getByTestId("tap-shield").waitFor({ state: "detached" });
  await handle(from).evaluate((grip) => grip.scrollIntoView({ block: "center" }));
  await handle(from).hover();
  const [start, end] = [await handle(from).boundingBox(), await handle(to).boundingBox()];
  const client = await page.context().newCDPSession(page);
  const touch = async (type, ...touchPoints) => {
    await client.send("Input.dispatchTouchEvent", { type, touchPoints });
    await page.waitForTimeout(60);
  };
  const at = (part) => ({ x: start.x + 20, y: start.y + 20 + (end.y - start.y) * part });
  await touch("touchStart", at(0));
  for (let step = 1; step <= 15; step += 1) await touch("touchMove", at(step / 15));
  await touch(ending);
};

test("in a template, a drop moves a row, and a cancelled touch does not", async ({
  phone,
  page,
}) => {
  await phone.tab("Templates");
  await phone.tap("New template");
  await pasteSteps(phone, 4);
  await drag(page, 3, 1, "touchCancel");
  await drag(page, 0, 2);
  await expect(page.locator("[data-row]")).toContainText(steps(1, 2, 0, 3));
});

test("in Organize, a row is dragged after scrolling, and stays there after a reload", async ({
  phone,
  page,
}) => {
  await phone.create();
  await pasteSteps(phone, 30);
  await phone.tap("Organize");
  await drag(page, 21, 19);
  await phone.tab("Timeline");
  await phone.sees("Item moved: Step 21", "Position: 22 → 20");
  await page.reload();
  await phone.tap("Organize");
  await expect(page.locator("[data-row]")).toContainText(steps(18, 21, 19, 20, 22));
});
