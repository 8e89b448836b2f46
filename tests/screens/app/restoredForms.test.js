// A form saves what it shows, whatever has happened since its draft was typed.
import { screen } from "@testing-library/react-native";
import {
  field,
  fill,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  restart,
  sees,
  seesNo,
  storedDrafts,
  tab,
  tap,
  toggle,
  typeAndRestart,
} from "../../support/app";
import { itemOf } from "../../support/driver";
import { copyOfFixture } from "../../support/fixtures";
import { openTestDatabase } from "../../support/sqlite";

const storeOldDraft = (id, edits) =>
  phone.data.releaseStore.save("drafts", null, () => ({ drafts: [{ id, edits }] }));

describe("the draft of a new thing", () => {
  test("keeps the time at which a reading was typed", async () => {
    const id = await phone.data.createAt("monitoring");
    const metric = await phone.data.addMetric(id, { name: "errors" });
    await open(`/release/${id}/reading/${metric.id}`);
    jest.setSystemTime(new Date("2027-01-10T13:05:00Z"));
    await typeAndRestart(`/release/${id}/reading/${metric.id}`, { Value: "2" });
    await fill({ Value: "" });
    await fill({ Value: "0.2" });
    await tap("Save");
    expect((await onlyRelease()).readings[0].recordedAt).toMatch("T09:20");
  });

  test.each([
    ["keeps the hour that New release offered", [], "T10:00"],
    ["gives that hour up when it is discarded", ["Discard draft"], "T11:00"],
  ])("%s", async (name, taps, time) => {
    await open("/release-form");
    jest.setSystemTime(new Date("2027-01-10T10:05:00Z"));
    await typeAndRestart("/release-form", { Title: "Typed" });
    await tap(...taps);
    await fill({ Title: "Hotfix", "Service name": "api" });
    await tap("Save");
    expect((await onlyRelease()).release.scheduledAt).toMatch(time);
  });

  test("keeps an item's phase past the start of the deploy, and then asks", async () => {
    const id = await phone.data.create();
    await open(`/release/${id}/item`);
    await toggle("Blocking");
    await typeAndRestart("/", { "Item title": "Late check" });
    await phone.data.bringTo(id, "deploy");
    await restart(`/release/${id}/item`);
    await tap("Save", "Add as blocking");
    expect((await onlyRelease()).items).toMatchObject([{ phase: "pre", blocking: true }]);
    expect(await storedDrafts()).toEqual([]);
  });

  test("drops a template that is no longer offered for its phase", async () => {
    const { template } = await phone.data.addTemplate("Standard", "pre", [itemOf("A")]);
    await open("/release-form");
    await pick("Standard");
    await typeAndRestart(`/template/${template.id}`, { Title: "Typed", "Service name": "api" });
    await pick("Post-release");
    await tap("Save", "New release", "Save");
    expect((await onlyRelease()).items).toEqual([]);
  });
});

describe("in the draft of an edit", () => {
  let id, url;
  beforeEach(async () => {
    id = await phone.data.create({ version: "1.0" });
    url = `/release-form?edit=${id}`;
  });
  const saveNotes = async () => {
    await fill({ Notes: "Later" });
    await tap("Save");
    return (await onlyRelease()).release;
  };

  test("a field that can no longer be edited gives way, and is named", async () => {
    await open(url);
    await typeAndRestart("/", { Owner: "Payments team" });
    await phone.data.bringTo(id, "complete");
    await restart(url);
    sees(/^Not restored.*: Owner$/);
    expect(await saveNotes()).toMatchObject({ notes: "Later", owner: null });
  });

  test("a field that has changed in the record gives way, and the others stay", async () => {
    await open(url);
    await typeAndRestart("/", { Version: "1.1", Owner: "Payments team" });
    await phone.data.act(id, "editDetails", { fields: { version: "2.0" } });
    await restart(url);
    sees(/^Not restored.*: Version$/);
    expect(field("Version")).toHaveDisplayValue("2.0");
    expect(await saveNotes()).toMatchObject({ version: "2.0", owner: "Payments team" });
  });

  test("that cannot tell of a change, every field comes back", async () => {
    await storeOldDraft(`release/${id}/edit/`, { version: "1.1" });
    await open(url);
    seesNo(/^Not restored/);
    expect(await saveNotes()).toMatchObject({ version: "1.1" });
  });
});

test("a draft in a database of version 2 opens", async () => {
  phone.db = openTestDatabase(copyOfFixture("version-2.db"));
  const [, id] = phone.db.engine.get("SELECT id FROM drafts").id.split("/");
  await openRelease(id, "判定");
  expect(field("理由")).toHaveDisplayValue("Half typed");
});

describe("an unfinished paste inside a template", () => {
  const UNFINISHED = "An unfinished paste is not in this template yet.";
  const templates = () => phone.data.releaseStore.list("templates");
  beforeEach(async () => {
    await open("/template");
    await fill({ Name: "Nightly" });
    await tap("Paste items");
    await typeAndRestart("/template", { "Text to paste": "One\nTwo" });
    sees(UNFINISHED);
  });

  test.each(["Save", "Cancel", "Discard draft"])("is named by %s, and can be kept", async (way) => {
    await tap(way);
    sees(UNFINISHED);
    await tap("Keep editing", "Continue", "Add items", "Save");
    expect(await templates()).toMatchObject([{ name: "Nightly", itemCount: 2 }]);
  });

  test("goes once the user agrees", async () => {
    await tap("Save", "Discard changes");
    expect([await templates(), await storedDrafts()]).toMatchObject([[{ itemCount: 0 }], []]);
  });

  test("moves into the template's draft in one transaction", async () => {
    const statements = [];
    phone.db.beforeStatement = (sql) => statements.push(sql);
    await tap("Continue", "Add items");
    expect(statements.filter((sql) => sql === "COMMIT")).toHaveLength(1);
    expect(await storedDrafts()).toMatchObject([{ edits: { items: [{}, {}] } }]);
  });
});

describe("a reason", () => {
  let id;
  beforeEach(async () => {
    const items = ["A", "B", "C"].map((title) => itemOf(title, { blocking: true }));
    id = await phone.data.createAt("decision", {}, items);
  });

  test("comes back only for the same action on the same items", async () => {
    await openRelease(id, "Checklist");
    await tap("Actions for A", "Delete");
    await typeAndRestart(`/release/${id}`, { Reason: "A is obsolete" });
    await tab("Checklist");
    await tap("Organize");
    await toggle(/^Select section/);
    await tap("Change 3 items", "Move to post-release");
    expect(field("Reason")).toHaveDisplayValue("");
    await tap("Cancel", "Done", "Actions for A", "Move to post-release");
    expect(field("Reason")).toHaveDisplayValue("");
    await tap("Cancel", "Actions for A", "Delete");
    expect(field("Reason")).toHaveDisplayValue("A is obsolete");
  });

  test("that was stored without its action still opens", async () => {
    const [{ id: itemId }] = (await onlyRelease()).items;
    await storeOldDraft(`release/${id}/items/${itemId}/removeBlockers/`, { reason: "Old" });
    await openRelease(id, "Checklist");
    await tap("Actions for A", "Delete");
    expect(field("Reason")).toHaveDisplayValue("Old");
  });
});

test("a field's error goes as the user types in it, and the others stay", async () => {
  await open("/release-form");
  await tap("Save");
  expect(screen.getAllByText("This is required.")).toHaveLength(2);
  await fill({ Title: "T" });
  expect(screen.getAllByText("This is required.")).toHaveLength(1);
});
