import { deleteRecord } from "../../store/records";
import { chooseLanguage } from "../../store/settings";
import { duplicateTemplate, saveTemplate } from "../../store/templates";
import { itemOf, SURE } from "./driver";

// Every kind of write, in an order in which each is possible after the one before.
export const everyWrite = (app) => {
  const made = {};
  const act = (type, rest) => app.act(made.id, type, { ...SURE, ...rest });
  const onItem = (type, title, rest) => app.onItem(made.id, type, title, { ...SURE, ...rest });
  const first = async (list) => (await app.get(made.id))[list][0].id;
  const keep = async (key, value) => Object.assign(made, { [key]: await value });
  const advance = () => app.advance(made.id, SURE);
  const saveDrafts = (...drafts) => app.releaseStore.save("drafts", null, () => ({ drafts }));
  const past = "2026-01-01T00:00:00Z";

  return Object.entries({
    "save a setting": () => app.dispatch(chooseLanguage("en")),
    "save a draft": () => saveDrafts({ id: "d/", edits: { title: "T" } }),
    "delete a draft": () => saveDrafts(),
    "create a template": () =>
      keep("template", app.addTemplate("T", "pre", [itemOf("A", { blocking: true }), itemOf("B")])),
    "create a release": () => keep("id", app.create({}, [], { templates: [made.template] })),
    "duplicate a template": () => app.dispatch(duplicateTemplate(made.template.template.id)),
    "edit a template": () =>
      app.dispatch(
        saveTemplate(made.template.template.id, {
          name: "U",
          phase: "post",
          items: made.template.items.slice(1),
        }),
      ),
    "delete a template": () => app.dispatch(deleteRecord("template", made.template.template.id)),
    "edit details": () => act("editDetails", { fields: { version: "v2" } }),
    "add an item": () => act("addItem", { fields: itemOf("C", { blocking: true }) }),
    "paste items": () => act("pasteItems", { items: [itemOf("D"), itemOf("E")] }),
    "tick an item": () => onItem("cycleItem", "A"),
    "edit an item": () => onItem("editItems", "B", { fields: { level: "optional" } }),
    "mark an item n/a": () => onItem("markNotApplicable", "B"),
    "change a selection": () => onItem("editItems", ["D", "E"], { fields: { section: "S" } }),
    "move an item": () => onItem("moveItem", "E", { index: 0 }),
    "move a section": () => onItem("moveSection", "E", { step: -1 }),
    "remove a blocker": () => onItem("deleteItems", "C"),
    "enter decision": advance,
    "decide No-Go": () => app.decide(made.id, "nogo"),
    "go back to preparation": () => act("backToPrep"),
    "enter decision again": advance,
    "decide Go": () => app.decide(made.id, "go"),
    "enter deploy": advance,
    "enter monitoring": advance,
    "correct the deploy time": () => act("correctDeployTime", { fields: { deployedAt: past } }),
    "add a checkpoint": () => app.addCheckpoint(made.id, "Logs", 5),
    "add a metric": () => app.addMetric(made.id, { name: "errors" }),
    "add a reading": async () =>
      act("addReading", {
        metricId: await first("metrics"),
        fields: { value: 1, recordedAt: past },
      }),
    "add another reading": async () =>
      act("addReading", {
        metricId: await first("metrics"),
        fields: { value: 2, recordedAt: past },
      }),
    "duplicate a release": async () => app.create({}, [], { source: await app.get(made.id) }),
    "import a backup": async () => app.importText((await app.exportText()).replace("v2", "v3")),
    "delete a reading": async () => act("deleteReading", { id: await first("readings") }),
    "delete a metric": async () => act("deleteMetric", { id: await first("metrics") }),
    "delete a checkpoint": async () => act("deleteCheckpoint", { id: await first("checkpoints") }),
    "record a rollback": () => act("rollBack", { fields: SURE }),
    close: () => act("close"),
    "delete a release": () => app.dispatch(deleteRecord("release", made.id)),
  });
};
