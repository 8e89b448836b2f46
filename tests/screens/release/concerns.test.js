// The record claims no more than happened.
import { screen, within } from "@testing-library/react-native";
import { tones } from "../../../constants/tokens";
import {
  addItem,
  button,
  counts,
  decide,
  field,
  fill,
  itemTitles,
  lastShared,
  nextStage,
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
  toggle,
  wait,
} from "../../support/app";
import { pickDateTime } from "../../support/datePicker";
import { itemOf, SURE } from "../../support/driver";

const BLOCKER = itemOf("Backup", { blocking: true });
const ERRORS = { name: "errors", threshold: 1, direction: "below" };

const at = async (stage, items = [BLOCKER], fields = {}) =>
  phone.data.createAt(stage, { owner: "Ops", ...fields }, items);
const stage = async () => (await onlyRelease()).release.stage;
const asks = (...texts) => {
  const dialog = within(screen.root.find(({ props }) => props.role === "alertdialog"));
  for (const text of texts) expect(dialog.getByText(text)).toBeOnTheScreen();
};
const confirmWithReason = async (name, Reason = "Agreed") => {
  await tap(name);
  sees("This is required.");
  await fill({ Reason });
  await tap(name);
};

describe("a reading dated ahead", () => {
  test("is refused", async () => {
    const id = await at("monitoring");
    await phone.data.addMetric(id, ERRORS);
    await openRelease(id);
    await tap("Add reading");
    await fill({ Value: "0.2" });
    await pickDateTime("Measured at", new Date("2027-01-10T21:20:00Z"));
    await tap("Save");
    sees("This cannot be in the future.");
    expect((await counts()).readings).toBe(0);
  });

  test("in stored data hides no breach, even once its time has come", async () => {
    const id = await at("monitoring");
    await phone.data.addMetric(id, ERRORS, 0.2);
    const backup = JSON.parse(await phone.data.exportText());
    backup.readings[0].recordedAt = "2027-01-10T21:20:00Z";
    await phone.data.importText(JSON.stringify(backup));
    await openRelease(id);
    await tap("Add reading");
    await fill({ Value: "40" });
    await tap("Save");
    sees("1 metric in breach");

    jest.setSystemTime(new Date("2027-01-11T09:00:00Z"));
    await nextStage();
    await confirmWithReason("Close release");
    sees("Succeeded, with open issues");
  });
});

test("the status, the Go and the deploy each name a waived blocker, and none is green", async () => {
  await openRelease(await at("decision"), "Checklist");
  await tap("Actions for Backup", "Delete");
  await confirmWithReason("Remove blocker", "No time");
  await tab("Decision");
  await decide("Go");
  asks("1 blocker waived", "Backup · Reason: No time");
  await tap("Record Go");
  sees("Go stands, with concerns", "1 blocker waived");
  for (const text of screen.getAllByText(/Go/))
    expect(text).not.toHaveStyle({ color: tones.green.ink });
  await nextStage();
  asks("Backup · Reason: No time");
  await tap("Start deploy");
  expect(await stage()).toBe("deploy");
});

test("marking it deployed over a reopened blocker names both faults and needs a reason", async () => {
  await openRelease(await at("deploy"), "Checklist");
  await tap(/^Pre-release/);
  await tick("Backup");
  await tap("Reopen item");
  await nextStage();
  asks("1 blocker open", "Backup", "The Go is outdated");
  await confirmWithReason("Mark deployed", "It was already out");
  seesNo(/new decision/);
  await tab("Timeline");
  sees("Reason: It was already out", "1 blocker open");
});

describe("another version than the Go names", () => {
  beforeEach(async () => {
    await openRelease(await at("deploy", [], { version: "3.0.0" }));
    await tap("More actions", "Edit");
    await fill({ Version: "4.0" });
    await tap("Save");
  });

  test("needs a reason twice, and is an open issue", async () => {
    await nextStage();
    asks("Version: 3.0.0 → 4.0");
    await confirmWithReason("Mark deployed");
    await nextStage();
    await confirmWithReason("Close release");
    sees("Succeeded, with open issues", "Not the version that got the Go");
  });

  test("is no issue after a new Go", async () => {
    await tap("Record decision");
    await decide("Go");
    await nextStage("Mark deployed");
    await nextStage("Close release");
    sees("Succeeded");
  });
});

test("an open required post item is named at closing, and the outcome shows it everywhere", async () => {
  await openRelease(await at("monitoring", [itemOf("Announce", { phase: "post" })]));
  await nextStage();
  asks("1 required post-release item open", "Announce");
  await confirmWithReason("Close release");
  seesNo("Needed before closing");
  expect(field("Stage 5 of 5: Complete, Succeeded, with open issues")).toBeOnTheScreen();
  await tab("Timeline");
  sees("Outcome: Succeeded, with open issues");
  await restart("/releases");
  sees("Succeeded, with open issues");
});

test("a blocker put off to after the deploy needs a reason to be deleted there", async () => {
  const id = await at("decision");
  await phone.data.onItem(id, "editItems", "Backup", { ...SURE, fields: { phase: "post" } });
  await phone.data.decide(id, "go");
  await openRelease(id, "Checklist");
  await tap("Actions for Backup", "Delete");
  await confirmWithReason("Remove blocker", "Never mind");
  await tab("Decision");
  sees(/^Deleted · Post-release · was open/, "Never mind");
});

test("after a No-Go in preparation, unflagging a blocker needs a reason", async () => {
  await openRelease(await at("prep"), "Decision");
  await decide("No-Go");
  await tab("Checklist");
  await tap("Actions for Backup", "Waive");
  await confirmWithReason("Waive");
  sees("1 waived");
});

test("in monitoring a new item is post-release, and a blocker asks first and promises no new Go", async () => {
  await openRelease(await at("monitoring", []), "Checklist");
  await addItem("Smoke", { blocking: true });
  seesNo("Decision outdated");
  await tap("Add item");
  await fill({ "Item title": "Late" });
  await toggle("Blocking");
  await pick("Pre-release");
  await tap("Save");
  asks(/outdated for good/, "Late");
  await tap("Cancel");
  expect((await onlyRelease()).items).toMatchObject([{ title: "Smoke", phase: "post" }]);
});

test("a No-Go during the deploy offers Record rollback, after which Next stage closes", async () => {
  await openRelease(await at("deploy"));
  await tap("Record decision");
  await decide("No-Go");
  await tap("Record rollback");
  await fill({ Reason: "Half the nodes had it" });
  await tap("Record rollback", "Keep it open");
  await nextStage("Close release");
  expect((await onlyRelease()).release).toMatchObject({ stage: "complete", outcome: "rolledBack" });
});

test("closing over a No-Go names the outcome and offers Record rollback", async () => {
  await openRelease(await at("monitoring"), "Decision");
  await tap("Record decision");
  await decide("No-Go");
  await nextStage();
  asks(/It ends as “Succeeded, with open issues”/, "The last decision is No-Go");
  await tap("Record rollback");
  await fill({ Reason: "Errors" });
  await tap("Record rollback");
  asks(/It ends as “Rolled back”/);
});

test("two taps on Next stage, 400 ms apart, start the deploy and then ask", async () => {
  await openRelease(await at("decision", []));
  await decide("Go");
  await nextStage();
  await wait(49);
  await nextStage();
  asks("Mark this release as deployed?");
  expect(await stage()).toBe("deploy");
});

test("a No-Go's card counts its open blockers apart from other required items", async () => {
  await openRelease(await at("decision", [BLOCKER, { ...BLOCKER, title: "Load" }, itemOf("Docs")]));
  await decide("No-Go");
  sees("2 blockers open · 1 required item open");
});

describe("a copy", () => {
  test("has a blocker once that was deleted and added again", async () => {
    const id = await at("decision");
    await phone.data.onItem(id, "deleteItems", "Backup", SURE);
    await openRelease(id, "Checklist");
    await addItem("Backup", { blocking: true });
    await tap("More actions", "Duplicate", "Save");
    expect(itemTitles()).toEqual(["Backup"]);
  });

  test("lists a declined blocker as left out and never done", async () => {
    const id = await at("deploy");
    await phone.data.onItem(id, "deleteItems", "Backup", SURE);
    await openRelease(id);
    await tap("More actions", "Duplicate", "One week later");
    await toggle("Backup");
    await tap("Save");
    await tab("Decision");
    sees(/^Left out of this copy · never done/, "Thu, Jan 22, 2099, 10:00 AM");
    seesNo(/was done|Agreed/);
  });

  test("that is deleted gives way to a list, not to its original", async () => {
    await at("prep");
    await open("/releases");
    await tap(/Spring release/, "More actions", "Duplicate", "Save");
    await tap("More actions", "Delete", "Delete release");
    expect(screen).toHavePathname("/releases");
    expect(screen.getAllByText("Spring release")).toHaveLength(1);
  });
});

test("the Markdown tells of an overdue checkpoint, a Go that was once outdated and a paste", async () => {
  const id = await at("deploy");
  for (let taps = 0; taps < 2; taps += 1) await phone.data.tick(id, "Backup", SURE);
  await phone.data.decide(id, "go");
  await phone.data.addCheckpoint(await phone.data.bringTo(id, "monitoring"), "Logs", 0);
  await openRelease(id);
  await tap("More actions", "Share as Markdown");
  for (const part of [
    "Logs · Overdue",
    "This made the Go outdated",
    "1 item pasted\n  - Blocker added: Backup\n  - Backup",
  ]) {
    expect(lastShared().text).toContain(part);
  }
});

test("Reschedule says that it worked, and the Decision segment shows the new time", async () => {
  await openRelease(await at("decision"));
  await decide("No-Go");
  await tap("Reschedule");
  await pickDateTime("Scheduled time", new Date("2027-02-03T04:05:00Z"));
  await tap("Save");
  sees("Rescheduled to Wed, Feb 3, 2027, 4:05 AM", "Wed, Feb 3, 2027, 4:05 AM");
});

test("the Dashboard shows a checkpoint that failed during the deploy, and counts the others", async () => {
  await phone.data.addCheckpoint(await at("deploy"), "Logs", 0, "failed");
  await at("prep");
  await open();
  sees("1 checkpoint failed", "Deploy in progress");
  await tap("1 other open release");
  expect(screen).toHavePathname("/releases");
});

test("the summary's chip comes and goes with a checkpoint's failure", async () => {
  const id = await at("monitoring");
  await phone.data.addCheckpoint(id, "Logs", 5, "ok");
  await openRelease(id, "Monitoring");
  await pick("Failed");
  sees("Checkpoint failed");
  await pick("OK");
  seesNo("Checkpoint failed");
});

test("a tiny reading shows in full, and a new unit for it asks first", async () => {
  const id = await at("monitoring");
  await phone.data.addMetric(
    id,
    { name: "loss", unit: "%", threshold: 7e-7, direction: "below" },
    5e-7,
  );
  await openRelease(id);
  sees("0.0000005 %");
  await tap("Actions for loss", "Edit");
  expect(field("Threshold")).toHaveDisplayValue("0.0000007");
  await fill({ Unit: "ppm" });
  await tap("Save");
  asks(/1 past reading keeps its number/, "Unit: % → ppm");
  await tap("Change unit");
  sees("0.0000005 ppm");
});

test("two copies of a template are told apart in New release", async () => {
  await phone.data.addTemplate("Standard", "pre", [BLOCKER]);
  await open("/templates");
  await tap("Duplicate: Standard", "Duplicate: Standard");
  sees("Standard copy (1)");
  await restart("/release-form");
  await pick("Standard copy (2)");
  sees(/^1 item · saved/);
});

test("a question about 60 concerns shows a few of each kind, the gravest first", async () => {
  const post = Array.from({ length: 59 }, (_, index) => itemOf(`Step ${index}`, { phase: "post" }));
  const id = await at("monitoring", post);
  await phone.data.addMetric(id, ERRORS, 40);
  await openRelease(id);
  await nextStage();
  const headings = screen.getAllByText(/^\d+ /).map(({ children }) => children[0]);
  expect(headings).toEqual([
    "60 concerns",
    "1 metric in breach",
    "59 required post-release items open",
  ]);
  expect(screen.getAllByText(/^Step/)).toHaveLength(3);
  expect(button("Show 20 more of 59")).toBeOnTheScreen();
});
