// How much of a 390 by 844 screen the checklist gets, and where it scrolls.
import { expect } from "@playwright/test";
import { createMemoryStore } from "../../data/memoryStore";
import { createDriver, itemOf } from "../support/driver";
import { PHONE } from "./chromium";
import { test } from "./phone";

const { width: WIDTH, height: HEIGHT } = PHONE.viewport;
const TEXTS = [
  "version",
  "owner",
  "approver",
  "onCall",
  "impactScope",
  "changeSummary",
  "rollbackPlan",
  "links",
  "notes",
];
const EVERY_FIELD = {
  ...Object.fromEntries(TEXTS.map((name) => [name, `The ${name}`])),
  expectedDurationMin: 30,
  customFields: [{ label: "Change type", value: "Standard" }],
};

test.beforeEach(async ({ phone, page }) => {
  const app = createDriver(createMemoryStore());
  const items = Array.from({ length: 90 }, (_, at) =>
    itemOf(`Step ${at}`, { blocking: at === 80 }),
  );
  const id = await app.create(EVERY_FIELD, items);
  await phone.restore(await app.exportText());
  await page.goto(`/release/${id}`);
  await expect(phone.item("Step 0")).toBeVisible();
});

// Rows that nothing covers, from their top to their foot.
const rowsInView = (page) =>
  page.getByRole("checkbox").evaluateAll(
    (rows) =>
      rows.filter((row) => {
        const { left, top, bottom } = row.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) =>
          row.contains(document.elementFromPoint(left + 20, y)),
        );
      }).length,
  );
const scrollDown = async (page, distance) => {
  await page.mouse.move(WIDTH / 2, HEIGHT / 2);
  await page.mouse.wheel(0, distance);
};

test("6 rows show on opening and 12 after a scroll, in a slim frame, with room for titles", async ({
  phone,
  page,
}) => {
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(6);
  const titleRoom = await phone.text("Step 0").locator("..").boundingBox();
  expect(titleRoom.width / WIDTH).toBeGreaterThanOrEqual(2 / 3);

  await expect(phone.item("Step 25")).toBeAttached();
  await scrollDown(page, 600);
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(12);
  await expect(page.getByRole("radio", { name: "Open 90" })).toBeInViewport();
  const filters = await page.getByRole("radiogroup").boundingBox();
  const footer = await phone.button("Next stage").locator("..").boundingBox();
  expect((filters.y + footer.height) / HEIGHT).toBeLessThanOrEqual(0.21);
});

test("a blocker far down the list is in view after following its link", async ({ phone }) => {
  await phone.tap("Next stage", "Actions for Step 80", "Show in the checklist");
  await expect(phone.item("Step 80")).toBeInViewport();
});

test("a new item is scrolled into view, and a filter starts at the top", async ({
  phone,
  page,
}) => {
  await phone.addItem("The newest");
  await expect(phone.item("The newest")).toBeInViewport();
  await phone.pick("Blockers 1");
  await expect(phone.item("Step 80")).toBeInViewport();
  await phone.pick("All");
  await expect(phone.item("Step 0")).toBeInViewport();
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(6);
});

test("a new item hundreds of rows down is reached without drawing those above it", async ({
  phone,
  page,
}) => {
  await phone.tap("Paste items");
  await phone.fill({ "Text to paste": Array(400).fill("- [ ] Another").join("\n") });
  await phone.tap("Add items");
  await phone.pick("All");
  await phone.addItem("The newest");
  await expect(phone.item("The newest")).toBeInViewport();
  await expect(page.getByRole("checkbox")).toHaveCount(13);
  await phone.tap("Show the earlier items");
  await expect(phone.item("Step 0")).toBeInViewport();
});

test("the list keeps its place while another segment is in front", async ({ phone, page }) => {
  await expect(phone.item("Step 25")).toBeAttached();
  await scrollDown(page, 800);
  await expect(phone.item("Step 18")).toBeInViewport();
  await phone.tab("Timeline");
  await phone.tab("Checklist");
  await expect(phone.item("Step 18")).toBeInViewport();
});

test("Organize opens at the rows that were in view", async ({ phone, page }) => {
  await expect(phone.item("Step 25")).toBeAttached();
  await scrollDown(page, 1100);
  await expect(phone.item("Step 24")).toBeInViewport();
  await phone.tap("Organize");
  await expect(page.getByRole("checkbox", { name: "Select: Step 24" })).toBeInViewport();
});

test("a deploy opens with its next step and that step's command in view", async ({ phone }) => {
  const app = createDriver(createMemoryStore());
  const steps = Array.from({ length: 45 }, (_, at) =>
    itemOf(`Step ${at}`, { phase: "post", description: `deployctl run ${at}.` }),
  );
  const id = await app.createAt("deploy", {}, steps);
  for (const { title } of steps.slice(0, 30)) await app.tick(id, title);
  await phone.tap("Back");
  await phone.restore(await app.exportText());
  await phone.card("Spring release").click();
  await expect(phone.text("deployctl run 30.")).toBeInViewport();
  const before = await phone.item("Step 31").boundingBox();
  await phone.tick("Step 30");
  expect(await phone.item("Step 31").boundingBox()).toEqual(before);
});
