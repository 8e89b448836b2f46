import { screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { FlatList } from "react-native";
import {
  addItem,
  button,
  counts,
  decide,
  fill,
  item,
  itemTitles,
  nextStage,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  press,
  remount,
  restart,
  returnToApp,
  sees,
  seesNo,
  tab,
  tap,
  tick,
  toggle,
} from "../../support/app";
import { cancelDrag, dragRow } from "../../support/dragging";
import { itemOf } from "../../support/driver";
import { listResponds } from "../../support/sortableList";

const ITEMS = [
  itemOf("Snapshot", { section: "Database", blocking: true }),
  itemOf("Spare", { section: "Database", level: "optional", indent: 1 }),
  itemOf("Tag", { section: "App", description: "git tag -s" }),
  itemOf("Smoke", { phase: "post" }),
];
const openList = async (items = ITEMS) =>
  openRelease(await phone.data.create({ owner: "Ops" }, items));

test("a release goes from creation past a blocker and a Go to complete, on one database connection", async () => {
  await open();
  sees(/nobody can record a Go while a blocking item is open/);
  await tap("New release");
  await fill({
    Title: "Spring",
    "Service name": "api",
    Owner: "Ops",
    "Rollback criteria": "Errors",
  });
  await tap("Save");
  sees(/Mark an item as blocking/);
  await addItem("Backup", { blocking: true });
  await tap("Organize");
  await cancelDrag("Backup");
  expect(listResponds()).toBe(true);
  await tap("Done");
  await nextStage();
  expect(button("Go")).toBeDisabled();

  await remount(`/release/${(await onlyRelease()).release.id}`);
  await tick("Backup");
  await decide("Go");
  await nextStage();
  await nextStage("Mark deployed");
  await nextStage("Close release");
  sees("Succeeded");
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("a row ticked under a filter stays until the filter is chosen again", async () => {
  await openList();
  await pick("Blockers 1");
  expect(itemTitles()).toEqual(["Snapshot"]);
  await pick("Open 4");
  await tick("Tag");
  expect(item("Tag")).toBeChecked();
  await pick("Open 3");
  expect(itemTitles()).toEqual(["Snapshot", "Spare", "Smoke"]);
});

test("a section folds, counts its items, and opens for a new item, which joins its end", async () => {
  await openList();
  await tick("Snapshot");
  await tap(/^Database/);
  sees("1 of 2");
  expect(itemTitles()).toEqual(["Tag", "Smoke"]);
  await tap("Add item");
  await fill({ "Item title": "Vacuum" });
  await tap("Database", "Save");
  expect(itemTitles()).toEqual(["Snapshot", "Spare", "Vacuum", "Tag", "Smoke"]);
});

test("a note shows on its row, in the decision and on the Timeline, and no copy takes it", async () => {
  await openList();
  await tick("Snapshot");
  await tap("Actions for Snapshot", "Add note");
  await fill({ Note: "run 4821" });
  await tap("Save");
  sees("9:20 AM · run 4821");
  await tab("Decision");
  await decide("No-Go");
  await tab("Timeline");
  sees("Note on: Snapshot", "Note: run 4821");
  await tap("See it as it stood");
  sees("9:20 AM · run 4821", "Database", "Smoke");
  await tap("Back", "More actions", "Duplicate", "Save");
  sees("Database");
  seesNo(/run 4821/);
});

test("an item's sheet shows its description, and sets N/A, blocking or the phase in one more tap", async () => {
  await openList();
  await tap("Actions for Tag");
  expect(screen.getByText("git tag -s").props.selectable).toBe(true);
  seesNo("Mark N/A");
  await tap(
    "Make blocking",
    "Actions for Spare",
    "Mark N/A",
    "Actions for Smoke",
    "Move to pre-release",
  );
  expect((await onlyRelease()).items).toMatchObject([
    {},
    { status: "na" },
    { blocking: true, status: "open" },
    { phase: "pre", position: 3 },
  ]);
});

describe("Organize", () => {
  test("moves a whole section to post in 4 taps, as one event that lists its blocker", async () => {
    await openList();
    const before = (await counts()).events;
    await tap("Organize");
    await toggle("Select section: Database");
    await tap("Change 2 items", "Move to post-release");

    await tap("Done");
    expect(itemTitles()).toEqual(["Tag", "Smoke", "Snapshot", "Spare"]);
    expect((await counts()).events).toBe(before + 1);
    await tab("Timeline");
    sees("Blocker removed: Snapshot", "Spare · Phase: Pre-release → Post-release");
  });

  test("sets a section, and deletes a selection only after asking", async () => {
    await openList();
    await tap("Organize");
    await toggle("Select: Snapshot");
    await tap("Change 1 item", "Set section", "App", "Set section");
    for (const title of ["Spare", "Smoke"]) await toggle(`Select: ${title}`);
    await tap("Change 2 items", "Delete");
    expect((await counts()).releaseItems).toBe(4);
    await tap("Delete items", "Done");
    expect(itemTitles()).toEqual(["Snapshot", "Tag"]);
    seesNo("Database");
  });

  test("delete, add, drag and restart give A, E, C, D", async () => {
    await openList(
      [..."ABCDXY"].map((title) => itemOf(title, { phase: title < "X" ? "pre" : "post" })),
    );
    const post = (await onlyRelease()).items.slice(4);
    await tick("A");
    await tap("Actions for B", "Delete", "Delete item");
    await addItem("E");
    await tap("Organize");
    await dragRow("E", -2);

    const { release, items } = await onlyRelease();
    await restart(`/release/${release.id}`);
    expect(itemTitles()).toEqual([..."AECDXY"]);
    expect(items.filter(({ phase }) => phase === "post")).toEqual(post);
    expect(new Set(items.map(({ phase, position }) => phase + position)).size).toBe(6);
  });

  test("a row dropped in another section stays in its own, and the sheet moves rows too", async () => {
    await openList(ITEMS.map((one) => ({ ...one, indent: 0 })));
    await tap("Organize");
    await dragRow("Snapshot", 3);
    await tap("Done");
    expect(itemTitles()).toEqual(["Spare", "Snapshot", "Tag", "Smoke"]);
    await tap("Actions for Snapshot");
    seesNo("Move down");
    await tap("Move up");
    expect(itemTitles()).toEqual(["Snapshot", "Spare", "Tag", "Smoke"]);
  });
});

describe("the meeting", () => {
  const blocker = (title, section) => itemOf(title, { blocking: true, section });
  const openMeeting = async (items) =>
    openRelease(await phone.data.createAt("decision", { owner: "Ops", version: "4.12" }, items));

  test("takes three open blockers to a Go in 5 taps, and its summary goes to the clipboard", async () => {
    await openMeeting([blocker("Drop", "Rehearsal"), blocker("Drop", "For real"), blocker("Tag")]);
    const titles = ["Drop (Rehearsal)", "Drop (For real)", "Tag"];
    for (const title of titles) {
      await tick(title);
      expect(itemTitles()).toEqual(titles);
    }
    // One tap puts the caret in the reason, and one is on Go.
    await decide("Go", "All is ready");

    await tap("Copy summary");
    expect(phone.clipboard.split("\n")).toEqual([
      "Go: Spring release (checkout · 4.12)",
      "Decided by: Ops",
      "Decided at: Jan 10, 2027, 9:20 AM UTC+00:00",
      "Scheduled time: Jan 15, 2099, 10:00 AM UTC+00:00",
      "Reason: All is ready",
    ]);
    await tab("Timeline");
    await tab("Decision");
    expect(itemTitles()).toEqual([]);
  });

  test("offers the last decider", async () => {
    await openMeeting([]);
    await fill({ "Decided by": "Duty manager" });
    await decide("No-Go");
    await tap("Last decider: Duty manager");
    await decide("Go");
    expect((await onlyRelease()).decisions[1].decider).toBe("Duty manager");
  });

  test("a link mounts a blocker far down the list, and scrolls to it", async () => {
    const steps = Array.from({ length: 60 }, (_, index) =>
      itemOf(`${index}`, { level: "optional" }),
    );
    await openMeeting([...steps, blocker("Far")]);
    const scroll = jest.spyOn(FlatList.prototype, "scrollToIndex");
    await tap("Actions for Far", "Show in the checklist");
    expect(itemTitles()).toHaveLength(61);
    expect(scroll).toHaveBeenCalledWith(expect.objectContaining({ index: 61 }));
    scroll.mockRestore();
  });
});

test("Key events hides an ordinary tick, and keeps a blocker's", async () => {
  await openList();
  for (const title of ["Snapshot", "Tag"]) await tick(title);
  await tab("Timeline");
  sees("Item marked: Tag");
  await press(screen.getByRole("switch", { name: "Key events" }));
  sees("Item marked: Snapshot");
  seesNo("Item marked: Tag");
});

test("the Timeline shows what happened while another segment was in front", async () => {
  await openList();
  await tab("Timeline");
  await tab("Checklist");
  await tick("Tag");
  await tab("Timeline");
  sees("Item marked: Tag");
});

test("the clock follows the phone's setting, also when that changes", async () => {
  await phone.data.create({ scheduledAt: "2027-03-01T15:00:00Z" });
  await open("/releases");
  sees("Mon, Mar 1, 2027, 3:00 PM");
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  await returnToApp();
  sees("Mon, Mar 1, 2027, 15:00");
});
