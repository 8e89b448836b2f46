// What only a real browser can show: touch, composition, reloads, time zones and tabs.
import { expect } from "@playwright/test";
import { phoneOf, test } from "./phone";

test("a real double tap on Save does not fall through to Next stage", async ({ phone, page }) => {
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
  await phone.create({ Owner: "Payments team", "Rollback criteria": tenLines });
  await phone.tap("Next stage");
  await phone.tab("Checklist");
  await phone.tap("Record decision");
  await expect(phone.field("Reason")).toBeFocused();
  await expect(phone.button("Go")).toBeInViewport({ ratio: 1 });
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
      await phone.tap("Save", "More actions", "Edit", "Save", "Details");
      await phone.sees("Fri, Jan 15, 2027");
      await phone.tap("Back", "Settings");
      const { releases, events } = JSON.parse((await phone.download("Export backup")).text);
      expect([releases[0].scheduledAt, events.length]).toEqual([stored, 1]);
    });
  });
}

test("long texts hide neither the version nor the criteria, and stay inside their cards", async ({
  phone,
  page,
}) => {
  const address = `https://example.com/${"report".repeat(30)}`;
  await phone.tap("New release", "More details");
  await phone.fill({
    Title: "A long title ".repeat(9),
    "Service name": "checkout".repeat(10),
    Version: "4.12.0",
    "Rollback criteria": "Errors above 1%",
    "Rollback plan": Array(40).fill("A step").join("\n"),
    Links: address,
  });
  const overflowOf = (part) =>
    part.evaluate((box) => box.scrollWidth - box.clientWidth + box.scrollHeight - box.clientHeight);
  expect(await overflowOf(phone.field("Title"))).toBe(0);

  await phone.tap("Save", "Next stage");
  await phone.tab("Checklist");
  await phone.tap("Record decision");
  expect(await overflowOf(phone.text("· 4.12.0"))).toBe(0);
  await expect(phone.text("Errors above 1%")).toBeInViewport();
  await expect(phone.button("No-Go")).toBeInViewport();

  await phone.fill({ Reason: "Not today" });
  await phone.tap("No-Go", "See it as it stood");
  const { x, width } = await phone.text(address).boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
});

test("One week later moves the time in the browser's picker", async ({ phone, page }) => {
  await phone.tap("New release");
  await phone.fill({ Title: "Spring", "Service name": "api" });
  await page.getByLabel("Scheduled time").fill("2031-02-03T04:05");
  await phone.tap("Save", "More actions", "Duplicate", "One week later");
  await expect(page.getByLabel("Scheduled time")).toHaveValue("2031-02-10T04:05");
});

test("an error leaves Back in reach", async ({ phone, page }) => {
  await phone.tap("Settings");
  await phone.choose('{"name": "a package"}');
  await phone.sees(/not a backup/);
  await phone.button("Back").click({ timeout: 2000 });
  await expect(page).toHaveURL("/");
});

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
