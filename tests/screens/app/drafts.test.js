import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  addItem,
  field,
  fill,
  importFile,
  leaveApp,
  onlyRelease,
  open,
  openRelease,
  phone,
  restart,
  sees,
  seesNo,
  storedDrafts,
  takeLog,
  tap,
  typeAndRestart,
  wait,
} from "../../support/app";
import { itemOf } from "../../support/driver";

const RESTORED = "Your unsaved draft was restored.";

const ended = new Promise(() => {});

let made;
beforeEach(async () => {
  const id = await phone.data.createAt("deploy", {}, [itemOf("A")]);
  // With no Go standing, the decision's form is open.
  await phone.data.decide(id, "nogo");
  const metric = await phone.data.addMetric(id, { name: "errors" });
  const { template } = await phone.data.addTemplate("Standard", "pre", []);
  const { items } = await phone.data.get(id);
  made = { id, item: items[0].id, metric: metric.id, template: template.id };
});
const address = (pattern) => pattern.replace(/:(\w+)/g, (match, name) => made[name]);

test.each([
  ["/release-form", { Title: "Typed", "Service name": "api" }, "Save"],
  ["/release-form?edit=:id", { Notes: "Typed" }, "Save"],
  ["/release-form?copy=:id", { Version: "v9" }, "Save"],
  ["/release/:id", { Reason: "Typed" }, "No-Go"],
  ["/release/:id/item", { "Item title": "Typed" }, "Save"],
  ["/release/:id/item?row=:item", { Description: "Typed" }, "Save"],
  ["/release/:id/note/:item", { Note: "Typed" }, "Save"],
  ["/release/:id/paste", { "Text to paste": "One\nTwo" }, "Add items"],
  ["/release/:id/checkpoint", { Label: "Typed" }, "Save"],
  ["/release/:id/metric", { Name: "Typed" }, "Save"],
  ["/release/:id/reading/:metric", { Value: "1,5" }, "Save"],
  ["/release/:id/rollback", { Reason: "Typed" }, "Record rollback"],
  ["/template", { Name: "Typed" }, "Save"],
  ["/template/:template", { Name: "Typed" }, "Save"],
])(
  "the draft of %s survives a restart, says so, and goes with its save",
  async (pattern, values, save) => {
    await open(address(pattern));
    seesNo(RESTORED);
    await typeAndRestart(address(pattern), values);
    sees(RESTORED);
    for (const [name, text] of Object.entries(values)) expect(field(name).props.value).toBe(text);

    const before = await phone.data.exportText();
    // The app is ended as soon as the save has committed.
    phone.db.beforeStatement = (sql) => {
      if (sql === "COMMIT") phone.db.beforeStatement = () => ended;
    };
    await tap(save);
    expect(phone.db.engine.all("SELECT * FROM drafts")).toEqual([]);
    phone.db.beforeStatement = null;
    expect(await phone.data.exportText()).not.toBe(before);
  },
);

test("a template's unsaved items survive a restart", async () => {
  await open("/template");
  await addItem("Backup taken");
  await typeAndRestart("/template", { Name: "Nightly" });
  await tap("Save");
  expect(await phone.data.releaseStore.list("templates")).toMatchObject([
    {},
    { name: "Nightly", itemCount: 1 },
  ]);
});

test("a draft whose write failed is written with the next one", async () => {
  await open("/release-form");
  phone.db.beforeStatement = (sql) => {
    if (sql === "COMMIT") throw new Error("database or disk is full");
  };
  await fill({ Title: "Typed" });
  await wait(600);
  expect(takeLog()).toMatch(/disk is full/);
  phone.db.beforeStatement = null;
  await leaveApp();
  expect(await storedDrafts()).toMatchObject([{ edits: { title: "Typed" } }]);
});

test.each([[["Discard draft"]], [["Cancel", "Discard changes"]]])(
  "a draft goes on %j",
  async (taps) => {
    await open("/release-form");
    await typeAndRestart("/release-form", { Title: "Typed" });
    await tap(...taps);
    await restart("/release-form");
    seesNo(RESTORED);
    expect(field("Title")).toHaveDisplayValue("");
  },
);

test.each([
  [
    "release",
    "/release/:id/note/:item",
    "Note",
    "/release/:id",
    ["More actions", "Delete", "Delete release"],
  ],
  [
    "template",
    "/template/:template",
    "Name",
    "/templates",
    ["Delete: Standard", "Delete template"],
  ],
])("a draft goes when its %s is deleted", async (kind, form, name, page, taps) => {
  await open(address(form));
  await typeAndRestart(address(page), { [name]: "Typed" });
  expect(await storedDrafts()).toHaveLength(1);
  await tap(...taps);
  expect(await storedDrafts()).toEqual([]);
});

test("a note's draft goes with its item, and the release's other drafts stay", async () => {
  await openRelease(made.id);
  await typeAndRestart(address("/release/:id/note/:item"), { Reason: "Kept" });
  await typeAndRestart(address("/release/:id"), { Note: "Typed" });
  await act(async () => void fireEvent(screen.getByRole("checkbox"), "longPress"));
  await tap("Delete", "Delete item");
  expect(await storedDrafts()).toMatchObject([{ edits: { reason: "Kept" } }]);
});

test("drafts go on import", async () => {
  await open("/release-form");
  await typeAndRestart("/settings", { Title: "Typed" });
  await importFile(await phone.data.exportText());
  await tap("Replace all data", "Back", "New release");
  expect(field("Title")).toHaveDisplayValue("");
  expect(await storedDrafts()).toEqual([]);
});

test("a restored edit changes only the fields that were touched", async () => {
  const url = address("/release-form?edit=:id");
  await open(url);
  await fill({ Title: "Typed" });
  await wait(600);
  await phone.data.act(made.id, "editDetails", { fields: { version: "v2" } });
  await restart(url);
  await tap("Save");
  expect((await onlyRelease()).release).toMatchObject({ title: "Typed", version: "v2" });
});
