import { screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import {
  button,
  counts,
  decide,
  field,
  fill,
  fire,
  item,
  itemTitles,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  sees,
  seesNo,
  tab,
  tap,
  tick,
  toggle,
} from "../../support/app";
import { itemOf } from "../../support/driver";

const DETAILS = {
  Owner: "Payments team",
  "Impact scope": "Card payments",
  "Rollback criteria": "Errors up",
  Notes: "Bring coffee",
  "Change summary": "New retries",
  Approver: "Duty manager",
  "On-call contact": "Pager 2",
  "Rollback plan": "Redeploy",
  Links: "https://example.com/pr",
  "Value 1": "Emergency",
};

describe("the record", () => {
  test("every field is saved and shows on Release Detail", async () => {
    await open();
    await tap("New release", "More details", "Change type");
    await fill({
      Title: "Spring",
      "Service name": "api",
      Version: "v2",
      "Expected duration (minutes)": "45",
      ...DETAILS,
    });
    await tap("Save", "Details");
    sees(
      "Spring",
      "· v2",
      "Medium risk",
      "Sun, Jan 10, 2027, 10:00 AM",
      "45 minutes",
      "Change type",
      ...Object.values(DETAILS),
    );
  });

  test("an error in a folded section opens it, and the draft is kept", async () => {
    await open("/release-form");
    await tap("More details");
    await fill({ Title: "Spring", "Service name": "api", Approver: "a".repeat(201) });
    await tap("More details", "Save");
    sees("Use at most 200 characters.");
    expect(field("Title")).toHaveDisplayValue("Spring");
    expect((await counts()).releases).toBe(0);
  });

  test("leaving a changed form asks first, and leaving an untouched one does not", async () => {
    await open();
    await tap("New release", "Cancel", "New release");
    await fill({ Title: "Half typed" });
    await tap("Cancel", "Keep editing");
    expect(field("Title")).toHaveDisplayValue("Half typed");
    await tap("Back", "Discard changes");
    expect(screen).toHavePathname("/");
  });

  test("service and owner suggest values already used", async () => {
    await phone.data.create({ serviceName: "billing", owner: "Ops" });
    await phone.data.create({ serviceName: "search" });
    await open("/release-form");
    await fill({ "Service name": "ＢＩ" });
    seesNo("search");
    await tap("billing", "Ops");
    expect(field("Service name")).toHaveDisplayValue("billing");
    expect(field("Owner")).toHaveDisplayValue("Ops");
  });

  test("an edit shows in the list and on the Timeline, old beside new", async () => {
    await phone.data.create();
    await open("/releases");
    await tap(/Spring release/, "More actions", "Edit");
    await fill({ Title: "Summer release" });
    await pick("High");
    await tap("Save");
    await tab("Timeline");
    sees(
      "Title: Spring release → Summer release",
      "Risk: Medium → High",
      "Sunday, January 10, 2027",
    );
    await tap("Back");
    sees("Summer release", "High risk");
  });

  test("the list pages, and filters by stage", async () => {
    for (let day = 10; day < 30; day += 1)
      await phone.data.create({ title: `Day ${day}`, scheduledAt: `2027-03-${day}T00:00:00Z` });
    await phone.data.createAt("deploy", { title: "Deploying" });
    await open("/releases");
    const list = () => screen.UNSAFE_getByType(FlatList);
    expect(list().props.data).toHaveLength(15);
    await fire(list(), "endReached");
    expect(list().props.data).toHaveLength(21);
    await pick("Deploy");
    expect(list().props.data).toHaveLength(1);
    sees("Deploying");
  });

  test("Duplicate starts afresh, and offers removed blockers back", async () => {
    const blockers = ["Kept", "Restored", "Declined"].map((title) =>
      itemOf(title, { blocking: true }),
    );
    const id = await phone.data.create(
      { version: "v1", notes: "Old", changeSummary: "Old", approver: "Lead" },
      blockers,
    );
    const sure = { confirmed: true, reason: "Not this time" };
    await phone.data.advance(id);
    await phone.data.onItem(id, "deleteItems", "Restored", sure);
    await phone.data.onItem(id, "editItems", "Declined", { ...sure, fields: { blocking: false } });
    await phone.data.addCheckpoint(id, "Logs", 5, "ok");
    await phone.data.addMetric(id, { name: "errors" }, 3);
    await openRelease(await phone.data.bringTo(id, "complete"));
    await tap("More actions", "Duplicate");
    await toggle("Declined");
    await tap("Save");

    const [{ release }] = await phone.data.releaseStore.list("active");
    expect(screen).toHavePathname(`/release/${release.id}`);
    expect(await phone.data.get(release.id)).toMatchObject({
      release: {
        stage: "prep",
        version: null,
        notes: null,
        changeSummary: null,
        approver: "Lead",
        scheduledAt: "2027-01-10T10:00:00.000Z",
        removedBlockers: [{ title: "Declined" }],
      },
      items: [
        { title: "Kept", blocking: true, status: "open" },
        { title: "Declined", blocking: false },
        { title: "Restored", blocking: true },
      ],
      checkpoints: [{ label: "Logs", status: "pending" }],
      metrics: [{ name: "errors" }],
      readings: [],
      decisions: [],
    });
    expect(await phone.data.events(release.id)).toHaveLength(1);
  });

  test("a template takes pasted items and reorders them", async () => {
    await open("/templates");
    await tap("New template", "Paste items");
    await fill({ "Text to paste": "One\nTwo\nThree" });
    await tap(
      "Add items",
      "Actions for Three",
      "Move up",
      "Actions for One",
      "Delete",
      "Delete item",
    );
    await fill({ Name: "After" });
    await pick("Post-release");
    await tap("Save");
    sees("Post-release · 2 items");
    await tab("Dashboard");
    await tap("New release");
    await fill({ Title: "Spring", "Service name": "api" });
    await pick("After");
    await tap("Save");
    expect(itemTitles()).toEqual(["Three", "Two"]);
  });
});

describe("the decision", () => {
  const inDecision = async (fields, items) => phone.data.createAt("decision", fields, items);

  test("Go names its warnings in one confirmation, and the approver is one tap away", async () => {
    const items = [itemOf("Docs"), itemOf("Smoke", { phase: "post", blocking: true })];
    await openRelease(
      await inDecision({ owner: "Dev", approver: "Lead", rollbackCriteria: "" }, items),
      "Decision",
    );
    sees(/No blocking items defined/, "Needed before closing", "Smoke");
    expect(field("Decided by")).toHaveDisplayValue("Dev");
    await tap("Approver: Lead");
    await decide("Go");
    sees("1 required item open", "Docs", "No rollback criteria");
    await tap("Record Go");
    expect(await onlyRelease()).toMatchObject({
      release: { stage: "decision" },
      decisions: [{ decider: "Lead", openRequiredCount: 1 }],
    });
  });

  test("a past decision opens as it stood, and changes since need a confirmation", async () => {
    const id = await inDecision({ version: "v1" }, [itemOf("Docs")]);
    await phone.data.decide(id, "go", "Good enough");
    await phone.data.act(id, "editDetails", { fields: { version: "v2" } });
    await phone.data.onItem(id, "editItems", "Docs", { fields: { title: "Manual" } });
    await openRelease(id, "Decision");
    sees("Changed since Go", "Version: v1 → v2");

    await tap("See it as it stood");
    sees("v1", "1 required item open", "Docs");
    seesNo(/v2|Manual/);
    await tap("Back", "Next stage", "Cancel");
    expect((await onlyRelease()).release.stage).toBe("decision");
    await tap("Next stage", "Start deploy");
    expect((await onlyRelease()).release.stage).toBe("deploy");
  });

  test("after a No-Go the release can close without deploying, and is then read-only but for notes", async () => {
    await openRelease(await inDecision({}, [itemOf("A")]), "Decision");
    await decide("No-Go");
    await tap("Close without deploying");
    await fill({ Reason: "Feature dropped" });
    await tap("Close without deploying");
    sees("Closed without deploying", "Feature dropped");

    await tab("Checklist");
    await tick("A");
    expect(item("A")).not.toBeChecked();
    seesNo(/Add item|Next stage/);
    await tap("More actions", "Edit");
    expect(screen.queryByLabelText("Title")).toBeNull();
    await fill({ Notes: "See the retro" });
    await tap("Save", "Details");
    sees("See the retro");
  });

  test("closing over open issues lists them, needs a reason and shows both", async () => {
    const id = await phone.data.createAt("monitoring");
    await phone.data.addCheckpoint(id, "Logs", 5, "failed");
    await phone.data.addMetric(id, { name: "errors", threshold: 1, direction: "below" }, 2);
    await openRelease(id, "Decision");
    await tap("Record decision");
    await decide("No-Go");
    expect(button("Record rollback")).toBeEnabled();
    await tap("Next stage", "Close release");
    sees("This is required.");
    await fill({ Reason: "Known noise" });
    await tap("Close release");
    sees(
      "Succeeded, with open issues",
      "Known noise",
      "1 checkpoint failed",
      "Logs",
      "1 metric in breach",
      /^errors: /,
      "The last decision is No-Go",
    );
  });
});
