// A reload ends the app as a phone does.
import { expect } from "@playwright/test";
import { test } from "./phone";

const RESTORED = "Your unsaved draft was restored.";

const reload = async (phone) => {
  // A draft is promised to be on disk within a second.
  await phone.page.waitForTimeout(1000);
  await phone.page.reload();
};
const typeAndReload = async (phone, name) => {
  await phone.fill({ [name]: "Typed" });
  await reload(phone);
  await phone.sees(RESTORED);
  await expect(phone.field(name)).toHaveValue("Typed");
};
const expectNoDraft = async (phone, address) => {
  await reload(phone);
  await phone.page.goto(address);
  await expect(phone.button("Back")).toBeVisible();
  await expect(phone.text(RESTORED)).toBeHidden();
};

const inRelease =
  (...names) =>
  async (phone) => {
    await phone.create();
    await phone.addItem("Backup taken");
    await phone.tap(...names);
  };
const newRelease = async (phone) => {
  await phone.tap("New release");
  await phone.fill({ "Service name": "api" });
};
const newTemplate = async (phone) => {
  await phone.tab("Templates");
  await phone.tap("New template");
};

for (const [kind, openForm, name, save] of [
  ["a new release", newRelease, "Title", "Save"],
  ["an edited release", inRelease("More actions", "Edit"), "Notes", "Save"],
  ["an item", inRelease("Add item"), "Item title", "Save"],
  ["a note", inRelease("Actions for Backup taken", "Add note"), "Note", "Save"],
  ["a paste", inRelease("Paste items"), "Text to paste", "Add items"],
  ["a decision", inRelease("Next stage"), "Reason", "No-Go"],
  ["a template", newTemplate, "Name", "Save"],
]) {
  test(`the draft of ${kind} survives a reload, and goes when it is saved or discarded`, async ({
    phone,
    page,
  }) => {
    await openForm(phone);
    await typeAndReload(phone, name);
    const address = page.url();
    await phone.tap(save);
    await expectNoDraft(phone, address);

    await phone.fill({ [name]: "Typed again" });
    await reload(phone);
    await phone.tap("Discard draft");
    await expectNoDraft(phone, address);
    await expect(phone.field(name)).not.toHaveValue("Typed again");
  });
}

test("drafts go with their release, and on import", async ({ phone, page }) => {
  await phone.create();
  const address = page.url();
  await phone.tap("Next stage");
  await typeAndReload(phone, "Reason");
  await phone.tap("Back", "Settings");
  const { text: backup } = await phone.download("Export backup");
  expect(backup).not.toContain("Typed");

  await page.goto(address);
  await phone.tap("More actions", "Delete", "Delete release", "New release");
  await typeAndReload(phone, "Title");
  await page.goto("/");
  await phone.restore(backup);
  await expectNoDraft(phone, address);
  await expectNoDraft(phone, "/release-form");
});
