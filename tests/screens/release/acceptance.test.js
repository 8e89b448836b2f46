import { screen } from "@testing-library/react-native";
import { tones } from "../../../constants/tokens";
import {
  addItem,
  button,
  counts,
  decide,
  fill,
  fire,
  importFile,
  item,
  itemTitles,
  lastShared,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  restart,
  sees,
  seesNo,
  tab,
  tap,
  tick,
} from "../../support/app";
import { itemOf } from "../../support/driver";

const ERROR_RATE = { name: "error rate", threshold: 1, direction: "below" };
const deleteRelease = () => tap("More actions", "Delete", "Delete release");
const templates = async () => {
  const { list, get } = phone.data.releaseStore;
  return Promise.all((await list("templates")).map(({ id }) => get("template", id)));
};

const createFromNewTemplate = async () => {
  await tab("Templates");
  await tap("New template");
  await fill({ Name: "Standard" });
  await addItem("Backup taken", { blocking: true });
  await tap("Save");
  await tab("Dashboard");
  await tap("New release");
  await fill({ Title: "Spring release", "Service name": "checkout" });
  await pick("Standard");
  await tap("Save");
};

const expectGoBlockedUntilTicked = async () => {
  await tap("Next stage");
  expect(button("Go")).toBeDisabled();
  sees("Finish the open blockers first.", "0 of 1 blocker done");
  await tap("Actions for Backup taken", "Show in the checklist");
  await tick("Backup taken");
  await tab("Decision");
  expect(button("Go")).toBeEnabled();
};

test("1. Blocking item stops Go", async () => {
  await open();
  await createFromNewTemplate();
  await expectGoBlockedUntilTicked();
});

test("1. Blocking item stops Go, with a release-only item", async () => {
  await openRelease(await phone.data.create());
  await addItem("Backup taken", { blocking: true });
  await expectGoBlockedUntilTicked();
});

test("2. No-Go reason is required", async () => {
  await openRelease(await phone.data.createAt("decision"), "Decision");
  await decide("No-Go", " \u3000");
  sees("This is required.");
  expect((await counts()).decisions).toBe(0);

  await decide("No-Go", "Staging is down");
  await tab("Timeline");
  sees("No-Go recorded", "Reason: Staging is down");
});

test("3. Template changes leave releases alone", async () => {
  await open();
  await createFromNewTemplate();
  await tap("Back");
  await tab("Templates");
  await tap(/^Standard/, /^Backup taken,/);
  await fill({ "Item title": "Snapshot taken" });
  await tap("Save", "Save");

  expect((await templates())[0].items[0].title).toBe("Snapshot taken");
  await restart(`/release/${(await onlyRelease()).release.id}`);
  expect(itemTitles()).toEqual(["Backup taken"]);
});

test("4. Duplicate template", async () => {
  const items = [
    itemOf("A", { blocking: true }),
    itemOf("B", { description: "How" }),
    itemOf("C", { level: "optional" }),
  ];
  await phone.data.addTemplate("Standard", "post", items);
  await open("/templates");
  await tap("Duplicate: Standard");

  sees("Standard copy");
  const [original, copy] = await templates();
  const content = ({ id, templateId, ...rest }) => rest;
  expect(copy.template.phase).toBe("post");
  expect(copy.items.map(content)).toEqual(original.items.map(content));
  expect(new Set([...original.items, ...copy.items].map(({ id }) => id)).size).toBe(6);
});

test("5. Release-only item", async () => {
  const template = await phone.data.addTemplate("Standard", "pre", [itemOf("A")]);
  await openRelease(await phone.data.create({}, [], { templates: [template] }));
  await addItem("Warm the cache");
  await fire(item("Warm the cache"), "longPress");
  await tap("Delete", "Delete item");

  expect(itemTitles()).toEqual(["A"]);
  await tab("Timeline");
  sees("Item added: Warm the cache", "Item deleted: Warm the cache");
  expect(await templates()).toEqual([template]);
});

test("6. Metric breach", async () => {
  await openRelease(await phone.data.createAt("monitoring"), "Monitoring");
  await tap("Add metric");
  await fill({ Name: "error rate", Threshold: "1" });
  await pick("Must stay below");
  await tap("Save", "Add reading");
  await fill({ Value: "2.5" });
  await tap("Save");

  expect(screen.getByText("2.5")).toHaveStyle({ color: tones.red.ink });
  sees("Breach");
  await tap("Back");
  sees("Spring release", "1 metric in breach");
});

test("7. Overdue checkpoint", async () => {
  await openRelease(await phone.data.createAt("deploy"), "Monitoring");
  await tap("Add checkpoint");
  await fill({ Label: "Smoke test", "Minutes after deploy": "0" });
  await tap("Save", /^Next stage/, "Mark deployed", "Back");
  sees("Spring release", "1 checkpoint overdue");
});

test("8. Backup round trip", async () => {
  for (const title of ["First", "Second"]) {
    const id = await phone.data.create({ title }, [itemOf("A", { blocking: true }), itemOf("B")]);
    await phone.data.bringTo(id, "deploy");
  }
  const before = await phone.data.exportText();
  await open("/releases");
  await tap("Settings", "Export backup", "Back");
  for (const title of [/First/, /Second/]) {
    await tap(title);
    await deleteRelease();
  }
  sees("No releases yet");

  await tap("Settings");
  await importFile(lastShared().text);
  await tap("Replace all data", "Back");
  sees("First", "Second");
  expect(await phone.data.exportText()).toBe(before);
});

test("9. Corrupt import", async () => {
  await phone.data.create();
  const before = await phone.data.exportText();
  await open("/settings");
  await importFile('{"formatVersion": 1, oops');
  sees("Backup could not be read: the file is not valid JSON.");
  expect(await phone.data.exportText()).toBe(before);
});

test("10. Markdown share", async () => {
  await openRelease(await phone.data.create({}, [itemOf("Tagged"), itemOf("Announced")]));
  await tick("Tagged");
  await tap("More actions", "Share as Markdown");

  const { name, text, options } = lastShared();
  expect(name).toBe("release-Spring-release.md");
  expect(options).toEqual({ mimeType: "text/markdown" });
  expect(text).toMatch(
    /- \[x\] Tagged \(Required\)\n {2}- Done: .*\n- \[ \] Announced \(Required\)/,
  );
  expect(text).toContain("Rollback criteria: Errors above 1%");
});

test("11. Cascading delete", async () => {
  const id = await phone.data.createAt("monitoring", {}, [itemOf("A")]);
  await phone.data.addMetric(id, ERROR_RATE, 0.5, 2.5);
  await phone.data.addCheckpoint(id, "Logs", 5);
  await open();
  await tap(/Spring release/, "More actions", "Delete");
  sees(/and 1 decision will be deleted/);
  await tap("Delete release");

  sees("No releases need attention");
  await tab("Releases");
  seesNo("Spring release");
  expect(Object.values(await counts())).toEqual(Array(9).fill(0));
});

test("12. Offline use", async () => {
  const network = jest.fn(() => {
    throw new Error("Airplane mode");
  });
  Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });

  await open();
  await createFromNewTemplate();
  await tick("Backup taken");
  await tap("Next stage");
  await decide("Go");
  await tap(
    "Record Go",
    /^Next stage/,
    /^Next stage/,
    "Mark deployed",
    /^Next stage/,
    "Close release",
  );
  await tap("More actions", "Share as Markdown", "Back", "Settings", "Export backup");
  await importFile(lastShared().text);
  await tap("Replace all data");

  sees("Backup imported");
  expect((await onlyRelease()).release.outcome).toBe("succeeded");
  expect(network).not.toHaveBeenCalled();
});
