import {
  addItem,
  button,
  decide,
  field,
  fill,
  item,
  nextStage,
  onlyRelease,
  open,
  phone,
  restart,
  sees,
  seesNo,
  takeLog,
  tap,
  tick,
} from "../../support/app";

// A full disk shows at the commit, when the log is written.
const onFullDisk = async (work) => {
  phone.db.beforeStatement = (sql) => {
    if (sql === "COMMIT") throw new Error("database or disk is full");
  };
  await work();
  phone.db.beforeStatement = null;
  sees("The device is out of space. Nothing was changed.");
  expect(takeLog()).toMatch(/disk is full/);
};

test("a release goes past a blocker and a Go to complete, with failed writes on the way", async () => {
  await open("/release-form");
  await fill({ Title: "Spring", "Service name": "api", Owner: "Ops", "Rollback criteria": "5xx" });
  await tap("Save");
  await addItem("Backup taken", { blocking: true });
  await nextStage();

  await onFullDisk(() => tick("Backup taken"));
  expect(item("Backup taken")).not.toBeChecked();
  expect(button("Go")).toBeDisabled();
  await tick("Backup taken");

  await onFullDisk(() => decide("Go", "All checked"));
  seesNo("Go stands");
  expect(field("Reason")).toHaveDisplayValue("All checked");
  await tap("Go");

  await restart(`/release/${(await onlyRelease()).release.id}`);
  await nextStage();
  await nextStage("Mark deployed");
  await nextStage("Close release");
  expect(await onlyRelease()).toMatchObject({
    release: { stage: "complete", outcome: "succeeded" },
    items: [{ status: "done" }],
    decisions: [{ verdict: "go", reason: "All checked" }],
  });
});
