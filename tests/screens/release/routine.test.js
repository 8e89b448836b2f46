// The weekly routine: the meeting, the deploy and the next copy, with the taps that each takes.
import { screen } from "@testing-library/react-native";
import { FlatList, TextInput } from "react-native";
import { Description } from "../../../constants/icons";
import { saveTemplate } from "../../../store/templates";
import {
  addItem,
  button,
  decide,
  field,
  fill,
  fire,
  item,
  itemTitles,
  nextStage,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  press,
  restart,
  sees,
  seesNo,
  tab,
  tap,
  tick,
  toggle,
} from "../../support/app";
import { itemOf } from "../../support/driver";

const COMMAND = "dbctl snapshot orders --wait\nStop if it takes over 5 minutes.";
const blocker = (title, traits) => itemOf(title, { blocking: true, ...traits });
const RUNBOOK = [
  blocker("Backup", { note: "run 4821" }),
  itemOf("Tell sales", { phase: "post", level: "optional", description: "By mail" }),
  itemOf("Snapshot", { phase: "post", description: COMMAND }),
  itemOf("Migrate", { phase: "post", description: "dbctl migrate" }),
];
const openAt = async (stage, items = RUNBOOK, fields) => {
  const id = await phone.data.createAt(stage, { owner: "Ops", ...fields }, items);
  await openRelease(id);
  return id;
};
const hasButton = (name) => screen.queryAllByRole("button", { name }).length > 0;

describe("the meeting", () => {
  test("waives an open blocker in three taps and a reason, and names it once", async () => {
    await openAt("decision", [blocker("Load test", { level: "optional" })], {
      changeSummary: "Retries",
    });
    sees("Retries");
    await tap("Actions for Load test", "Waive");
    await fill({ Reason: "Ran last week" });
    await tap("Waive");
    sees("1 waived", "Ran last week");
    expect(screen.getAllByText(/Load test/)).toHaveLength(1);
    expect(button("Go")).toBeEnabled();
  });

  test("unfolds the finished blockers with their notes", async () => {
    const id = await phone.data.createAt("decision", {}, RUNBOOK);
    await phone.data.tick(id, "Backup");
    await openRelease(id);
    seesNo(/run 4821/);
    await tap("Finished blockers");
    sees("9:20 AM · run 4821");
  });

  test("lists only the blocking post-release items, whose number leaves the status green", async () => {
    await openAt("decision", [...RUNBOOK, blocker("Smoke test", { phase: "post" })]);
    await tick("Backup");
    expect(itemTitles()).toEqual(["Backup", "Smoke test"]);
    sees("Ready for a Go", /1 blocking item needed before closing/);
  });

  test("never shows Record decision beside the verdicts, which fold away once a Go stands", async () => {
    const shown = () => [hasButton("Record decision"), hasButton("No-Go")];
    await openAt("decision", []);
    expect(shown()).toEqual([false, true]);
    await tab("Checklist");
    expect(shown()).toEqual([true, false]);
    await tap("Record decision");
    await decide("Go");
    expect(shown()).toEqual([true, false]);

    TextInput.prototype.focus.mockClear();
    await tap("Record decision");
    expect(TextInput.prototype.focus.mock.contexts).toMatchObject([
      { props: { "aria-label": "Reason" } },
    ]);
    await fill({ Reason: "Second thoughts" });
    await tab("Timeline");
    await tab("Decision");
    await fill({ Reason: "" });
    expect(shown()).toEqual([false, true]);
  });
});

test("a release is called off in preparation with one reason", async () => {
  await openAt("prep");
  await tap("More actions", "Close without deploying");
  await fill({ Reason: "The customer withdrew" });
  await tap("Close without deploying");
  expect(await onlyRelease()).toMatchObject({
    release: { stage: "complete", outcome: "nogo", closing: { reason: "The customer withdrew" } },
    decisions: [{ verdict: "nogo", decider: "Ops", reason: "The customer withdrew" }],
  });
  await tab("Timeline");
  sees("Verdict: No-Go", "Outcome: Closed without deploying");
});

describe("the deploy", () => {
  test("starts on the first step and its command, and takes one tap a step", async () => {
    const id = await openAt("decision");
    await tick("Backup");
    await decide("Go");
    await nextStage();
    expect(itemTitles()).toEqual(["Tell sales", "Snapshot", "Migrate"]);
    sees(COMMAND, "dbctl migrate");
    seesNo("By mail");

    await tick("Snapshot");
    expect(item("Snapshot")).toBeChecked();
    sees(COMMAND);
    await tab("Decision");
    await tab("Checklist");
    seesNo(COMMAND);
    await tap(/^Pre-release/);
    expect(item("Backup")).toBeChecked();

    await restart(`/release/${id}`);
    sees("dbctl migrate");
    await tick("Migrate");
    await restart(`/release/${id}`);
    sees("Go stands");
  });

  test("keeps the pre-release phase open while a blocker is", async () => {
    const id = await phone.data.createAt("deploy", {}, RUNBOOK);
    await phone.data.tick(id, "Backup", { confirmed: true });
    await openRelease(id);
    expect(item("Backup")).not.toBeChecked();
    sees("Only a new Go clears this.");
  });
});

test.each([
  ["a note", "prep", () => screen.getByText("run 4821")],
  ["the mark of a description", "prep", () => screen.UNSAFE_getAllByType(Description)[0]],
  ["a step's description", "deploy", () => screen.getByText(COMMAND)],
])("a tap on %s opens the sheet, and ticks nothing", async (name, stage, find) => {
  await openAt(stage);
  const before = await phone.data.exportText();
  await press(find());
  sees("Edit");
  expect(await phone.data.exportText()).toBe(before);
});

describe("under a filter", () => {
  test("a child of a hidden parent moves out and names it, and steps over rows that are shown", async () => {
    const child = itemOf("Verify", { indent: 1 });
    await openAt("prep", [itemOf("EU"), child, itemOf("US"), child]);
    await tick("US");
    await pick("Open 3");
    expect(item("Verify (US)")).toHaveStyle({ paddingLeft: 12 });
    await tap("Actions for Verify (US)", "Move up");
    expect(itemTitles()).toEqual(["Verify", "EU", "Verify"]);
  });

  test("Blockers has those of both phases", async () => {
    await openAt("prep", [...RUNBOOK, blocker("Smoke test", { phase: "post" })]);
    await pick("Blockers 2");
    expect(itemTitles()).toEqual(["Backup", "Smoke test"]);
  });
});

describe("in a list of 170 items", () => {
  const steps = Array.from({ length: 170 }, (_, at) =>
    itemOf(`Step ${at}`, { section: at < 20 ? "First" : "Rest" }),
  );
  beforeEach(() => openAt("prep", steps));

  test("the rows still show after one is added and the first 20 are deleted", async () => {
    await addItem("Newest");
    await tap("Organize");
    await toggle("Select section: First");
    await tap("Change 20 items", "Delete", "Delete items", "Done");
    expect(itemTitles().slice(-2)).toEqual(["Step 169", "Newest"]);
    await tap("Show the earlier items");
    expect(itemTitles()[0]).toBe("Step 20");
  });

  test("Organize opens where the user was", async () => {
    const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
    const row = list.props.data[160];
    await fire(list, "viewableItemsChanged", {
      viewableItems: [{ item: row, key: row.key, index: 160 }],
    });
    await tap("Organize");
    sees(row.item.title);
    seesNo("Step 0");
  });
});

test("Duplicate offers, ticked, a blocker that the template has gained", async () => {
  const { template, items } = await phone.data.addTemplate("Standard", "pre", [blocker("Backup")]);
  const id = await phone.data.create({}, [], { templates: [{ template }] });
  const grown = [...items, { ...blocker("Licence scan"), id: "new" }];
  await phone.data.dispatch(saveTemplate(template.id, { ...template, items: grown }));
  await open(`/release-form?copy=${id}`);
  expect(screen.getByRole("checkbox", { name: "Licence scan" })).toBeChecked();
  await tap("Save");
  sees("2 blockers open");
});

test("Now schedules a release for this minute", async () => {
  await open("/release-form");
  await fill({ Title: "Hotfix", "Service name": "api" });
  await tap("Now", "Save");
  expect((await onlyRelease()).release.scheduledAt).toBe("2027-01-10T09:20:00.000Z");
});

test("the Dashboard's count of other releases leads to the whole list", async () => {
  await phone.data.create();
  await open("/releases");
  await fill({ Search: "nothing" });
  await tab("Dashboard");
  await tap("1 open release");
  expect(field("Search")).toHaveDisplayValue("");
  sees("Spring release");
});
