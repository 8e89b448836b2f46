import { expect } from "@playwright/test";
import { test } from "./phone";

const RED = "rgb(183, 48, 35)";
const dataOf = (text) => ({ ...JSON.parse(text), exportedAt: null });

const exported = async (phone) => {
  await phone.tap("Settings");
  const { text } = await phone.download("Export backup");
  await phone.tap("Back");
  return text;
};

const makeTemplate = async (phone, ...titles) => {
  await phone.tab("Templates");
  await phone.tap("New template");
  await phone.fill({ Name: "Standard" });
  for (const title of titles) await phone.addItem(title, { blocking: true });
  await phone.tap("Save");
  await phone.tab("Dashboard");
};

const createFromTemplate = async (phone) => {
  await phone.tap("New release");
  await phone.fill({
    Title: "Spring release",
    "Service name": "api",
    Owner: "Payments team",
    "Rollback criteria": "Errors",
  });
  await phone.pick("Standard");
  await phone.tap("Save");
};

const createInMonitoring = async (phone, Title = "Spring release") => {
  await phone.create({ Title, "Rollback criteria": "Errors" });
  await phone.addItem("Smoke test");
  await phone.tap("Next stage");
  await phone.fill({ Reason: "Ready" });
  await phone.tap("Go", "Record Go", "Next stage", "Next stage", "Mark deployed");
};

const addBreach = async (phone) => {
  await phone.tap("Add metric");
  await phone.fill({ Name: "error rate", Threshold: "1" });
  await phone.pick("Must stay below");
  await phone.tap("Save", "Add reading");
  await phone.fill({ Value: "2.5" });
  await phone.tap("Save");
};

const deleteRelease = (phone) => phone.tap("More actions", "Delete", "Delete release");

test("1. Blocking item stops Go", async ({ phone }) => {
  await makeTemplate(phone, "Backup taken");
  await createFromTemplate(phone);
  await phone.tap("Next stage");
  await expect(phone.button("Go")).toBeDisabled();
  await phone.tap("Actions for Backup taken", "Show in the checklist");
  await phone.tick("Backup taken");
  await phone.tab("Decision");
  await expect(phone.button("Go")).toBeEnabled();
});

test("2. No-Go reason is required", async ({ phone }) => {
  await phone.create();
  await phone.tap("Next stage", "No-Go");
  await phone.sees("This is required.");
  await phone.fill({ Reason: "Staging is down" });
  await phone.tap("No-Go");
  await phone.tab("Timeline");
  await phone.sees("Reason: Staging is down");
});

test("3. Template changes leave releases alone", async ({ phone }) => {
  await makeTemplate(phone, "Backup taken");
  await createFromTemplate(phone);
  await phone.tap("Back");
  await phone.tab("Templates");
  await phone.card("Standard").click();
  await phone.card("Backup taken,").click();
  await phone.fill({ "Item title": "Snapshot taken" });
  await phone.tap("Save", "Save");
  expect(JSON.parse(await exported(phone))).toMatchObject({
    templateItems: [{ title: "Snapshot taken" }],
    releaseItems: [{ title: "Backup taken" }],
  });
});

test("4. Duplicate template", async ({ phone }) => {
  await makeTemplate(phone, "A", "B", "C");
  await phone.tab("Templates");
  await phone.tap("Duplicate: Standard");
  await phone.sees("Standard copy");
  const { templateItems } = JSON.parse(await exported(phone));
  expect(templateItems.map(({ title }) => title)).toEqual([..."ABCABC"]);
  expect(new Set(templateItems.map(({ id }) => id)).size).toBe(6);
});

test("5. Release-only item", async ({ phone }) => {
  await makeTemplate(phone, "Backup taken");
  await createFromTemplate(phone);
  await phone.addItem("Warm the cache");
  await phone.item("Warm the cache").click({ delay: 900 });
  await phone.tap("Delete", "Delete item");
  await phone.tab("Timeline");
  await phone.sees("Item added: Warm the cache", "Item deleted: Warm the cache");
  await phone.tap("Back");
  await phone.tab("Templates");
  await phone.sees("Pre-release · 1 item");
});

test("6. Metric breach", async ({ phone }) => {
  await createInMonitoring(phone);
  await addBreach(phone);
  await expect(phone.text(/^2\.5$/)).toHaveCSS("color", RED);
  await phone.tap("Back");
  await phone.sees("Spring release", "1 metric in breach");
});

test("7. Overdue checkpoint", async ({ phone }) => {
  await createInMonitoring(phone);
  await phone.tap("Add checkpoint");
  await phone.fill({ Label: "Logs", "Minutes after deploy": "0" });
  await phone.tap("Save", "Back");
  await phone.sees("Spring release", "1 checkpoint overdue");
});

test("8. Backup round trip", async ({ phone }) => {
  await phone.tab("Releases");
  for (const title of ["First", "Second"]) {
    await createInMonitoring(phone, title);
    await phone.tap("Back");
  }
  const backup = await exported(phone);
  for (const title of ["First", "Second"]) {
    await phone.card(title).click();
    await deleteRelease(phone);
  }
  await phone.sees("No releases yet");
  await phone.restore(backup);
  await phone.sees("First", "Second");
  expect(dataOf(await exported(phone))).toEqual(dataOf(backup));
});

test("9. Corrupt import", async ({ phone }) => {
  await makeTemplate(phone, "A");
  const before = await exported(phone);
  await phone.tap("Settings");
  await phone.choose('{"formatVersion": 1, oops');
  await phone.tap("Backup could not be read: the file is not valid JSON.", "Back");
  expect(dataOf(await exported(phone))).toEqual(dataOf(before));
});

test("10. Markdown share", async ({ phone }) => {
  await phone.create({ "Rollback criteria": "Errors above 1%" });
  await phone.addItem("Tagged");
  await phone.addItem("Announced");
  await phone.tick("Tagged");
  await phone.tap("More actions");
  const { name, text } = await phone.download("Share as Markdown");
  expect(name).toBe("release-Spring-release.md");
  expect(text).toMatch(/Errors above 1%[^]*- \[x\] Tagged[^]*\n- \[ \] Announced/);
});

test("11. Cascading delete", async ({ phone }) => {
  await createInMonitoring(phone);
  await addBreach(phone);
  await deleteRelease(phone);
  await phone.sees("No releases need attention");
  const tables = Object.values(JSON.parse(await exported(phone))).filter(Array.isArray);
  expect(tables).toEqual(Array(9).fill([]));
});

test("12. Offline use", async ({ phone, page, context }) => {
  await phone.sees("No releases need attention");
  const failed = [];
  page.on("requestfailed", (request) => failed.push(request.url()));
  await context.setOffline(true);

  await makeTemplate(phone, "Backup taken");
  await createInMonitoring(phone);
  await addBreach(phone);
  await phone.tap("More actions");
  expect((await phone.download("Share as Markdown")).text).toContain("error rate: 2.5");
  await phone.tap("Back");
  await phone.restore(await exported(phone));
  await phone.sees("1 metric in breach");
  expect(failed).toEqual([]);
});

test("from the Dashboard, a release from a template reaches a recorded Go in 6 taps", async ({
  phone,
}) => {
  await makeTemplate(phone, "Backup taken");
  // New release, the template and Save are the first three.
  await createFromTemplate(phone);
  await phone.tick("Backup taken");
  await phone.tap("Next stage");
  await phone.fill({ Reason: "Ready" });
  await phone.tap("Go");
  await phone.sees("Go stands");
});
