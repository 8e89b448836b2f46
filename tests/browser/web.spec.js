// What only a real browser can show: dragging, composition, pasting, time zones and tabs.
import { expect } from "@playwright/test";
import { phoneOf, test } from "./phone";

const paste = async (phone, text) => {
  await phone.tap("Paste items");
  await expect(phone.field("Text to paste")).toBeFocused();
  await phone.page.keyboard.insertText(text);
  await phone.tap("Add items");
};
const checklistOf = (count) =>
  Array.from({ length: count }, (_, index) => `- [ ] Step ${index}`).join("\n");
const titlesOf = (page) =>
  page
    .getByRole("checkbox")
    .evaluateAll((boxes) =>
      boxes
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((box) => box.ariaLabel.split(",")[0]),
    );

test("a 40-item checklist gets in with 2 taps and one paste", async ({ phone }) => {
  await phone.create();
  await paste(phone, checklistOf(40));
  await phone.sees("0 of 40");
});

test("a row is dragged by touch after scrolling, and stays there after a reload", async ({
  phone,
  page,
  context,
}) => {
  await phone.create();
  await paste(phone, checklistOf(30));
  await page.getByTestId("tap-shield").waitFor({ state: "detached" });
  await phone.item("Step 20").evaluate((row) => row.scrollIntoView({ block: "center" }));
  await page.waitForTimeout(500);

  const [from, to] = [
    await page.getByTestId("drag-handle").nth(21).boundingBox(),
    await page.getByTestId("drag-handle").nth(19).boundingBox(),
  ];
  const client = await context.newCDPSession(page);
  const touch = async (type, y) => {
    await client.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: y ? [{ x: from.x + 20, y: y + 20 }] : [],
    });
    await page.waitForTimeout(60);
  };
  await touch("touchStart", from.y);
  for (let step = 0; step <= 15; step += 1)
    await touch("touchMove", from.y + ((to.y - from.y) * step) / 15);
  await touch("touchEnd");

  await phone.tab("Timeline");
  await phone.sees("Item moved: Step 21", "Position: 22 → 20");
  await page.reload();
  await expect
    .poll(async () => (await titlesOf(page)).slice(18, 23))
    .toEqual([18, 21, 19, 20, 22].map((n) => `Step ${n}`));
});

test("a blocker far down the list is in view after following its link", async ({ phone }) => {
  await phone.create();
  await paste(phone, checklistOf(60));
  await phone.addItem("Last blocker", { blocking: true });
  await phone.tap("Next stage", "Last blocker");
  await expect(phone.item("Last blocker")).toBeInViewport();
});

test("a real double tap on Save does not fall through to Next stage", async ({
  phone,
  page,
}) => {
  await phone.tap("New release");
  await phone.fill({ Title: "Once", "Service name": "api" });
  await phone.button("Save").click({ trial: true });
  const { x, y, width } = await phone.button("Save").boundingBox();
  await page.touchscreen.tap(x + width - 20, y + 20);
  await page.waitForTimeout(50);
  await page.touchscreen.tap(x + width - 20, y + 20);
  await phone.tab("Timeline");
  await expect(page.getByRole("img", { name: "Stage 1 of 5: Preparation" })).toBeVisible();
});

test("composing past the limit and converting back under it saves", async ({
  phone,
  page,
  context,
}) => {
  await phone.tap("New release");
  await phone.fill({ "Service name": "api", Title: "あ".repeat(118) });
  const client = await context.newCDPSession(page);
  await client.send("Input.imeSetComposition", {
    text: "ほんばん",
    selectionStart: 4,
    selectionEnd: 4,
  });
  await client.send("Input.insertText", { text: "本番" });
  await phone.tap("Save");
  await expect(
    page.getByRole("heading", { name: `${"あ".repeat(118)}本番`, exact: true }),
  ).toBeVisible();
});

test("with only a keyboard's leftover height, ten lines leave Save and Go in reach", async ({
  phone,
  page,
}) => {
  const tenLines = Array(10).fill("A line").join("\n");
  await page.setViewportSize({ width: 320, height: 400 });
  await phone.create({ "Rollback criteria": tenLines });
  await phone.tap("Next stage");
  await phone.fill({ Reason: tenLines });
  await phone.tap("Go");
  await phone.sees("Go stands");
});

for (const [timezoneId, picked, stored] of [
  ["America/Los_Angeles", "2027-01-15T22:00", "2027-01-16T06:00:00.000Z"],
  ["Asia/Tokyo", "2027-01-15T00:30", "2027-01-14T15:30:00.000Z"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("the 15th stays the 15th", async ({ phone, page }) => {
      await phone.tap("New release");
      await phone.fill({ Title: "Spring", "Service name": "api" });
      await page.getByLabel("Scheduled time").fill(picked);
      await phone.tap("Save", "More actions", "Edit", "Save");
      await phone.sees("Fri, Jan 15, 2027");
      await phone.tap("Back", "Settings");
      const { releases, events } = JSON.parse((await phone.download("Export backup")).text);
      expect([releases[0].scheduledAt, events.length]).toEqual([stored, 1]);
    });
  });
}

test("the browser's back button asks before a changed form is lost", async ({ phone, page }) => {
  await phone.tap("New release");
  await phone.fill({ Title: "Half typed" });
  // As the toolbar's button does it. Playwright's goBack would wait for the page to change.
  const client = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await client.send("Page.getNavigationHistory");
  await client.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  await phone.tap("Keep editing");
  await expect(phone.field("Title")).toHaveValue("Half typed");
  await phone.tap("Cancel", "Discard changes");
  await expect(page).toHaveURL("/");
});

test("a second tab is told why it cannot open the data", async ({ phone, page, context }) => {
  await phone.sees("No releases need attention");
  const second = phoneOf(await context.newPage());
  await second.page.goto("/");
  await second.sees("Open in another tab");
  await page.close();
  await second.tap("Try again");
  await second.sees("No releases need attention");
});
