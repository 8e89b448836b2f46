import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AppState } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import {
  addItem,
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
  restart,
  sees,
  seesNo,
  settle,
  tab,
  tap,
  tick,
  toggle,
  wait,
} from "../support/app";
import { itemOf } from "../support/driver";
import { setTimeZone } from "../support/timeZone";

const BLOCKER = itemOf("Backup", { blocking: true });
const inDecision = async (items = [BLOCKER]) =>
  phone.data.bringTo(await phone.data.create({}, items), "decision");

describe.each([
  ["slow", 40],
  ["fast", 0],
])("row 1: two taps 50 ms apart, during a %s write", (speed, delay) => {
  const doubleTap = async (name) => {
    const target = button(name);
    phone.db.beforeStatement = () => delay && new Promise((resolve) => setTimeout(resolve, delay));
    await act(async () => {
      fireEvent.press(target);
      await jest.advanceTimersByTimeAsync(50);
      fireEvent.press(target);
    });
    await wait(2000);
    phone.db.beforeStatement = null;
    await wait(500);
  };

  test("Save makes one release", async () => {
    await open();
    await tap("New release");
    await fill({ Title: "Once", "Service name": "api" });
    await doubleTap("Save");
    expect(await counts()).toMatchObject({ releases: 1, events: 1 });
  });

  test("Go makes one decision", async () => {
    await openRelease(await inDecision([]), "Decision");
    await fill({ Reason: "Ready" });
    await doubleTap("Go");
    expect((await counts()).decisions).toBe(1);
    seesNo("This is required.");
  });

  test("Next stage in deploy reaches monitoring, not complete", async () => {
    await openRelease(await phone.data.bringTo(await phone.data.create(), "deploy"));
    await doubleTap("Next stage");
    expect((await onlyRelease()).release.stage).toBe("monitoring");
    seesNo("Close this release?");
  });

  test("on an item, they are two steps of its cycle", async () => {
    await openRelease(await phone.data.create({}, [itemOf("Docs", { level: "optional" })]));
    await act(async () => [1, 2].forEach(() => fireEvent.press(item("Docs"))));
    await settle();
    expect(item("Docs")).toBePartiallyChecked();
  });
});

test("row 2: the reason survives a trip to an open item", async () => {
  await openRelease(await inDecision(), "Decision");
  await fill({ Reason: "Almost there" });
  await tap("Backup");
  await tick("Backup");
  await tab("Decision");
  expect(field("Reason")).toHaveDisplayValue("Almost there");
});

describe("row 3: reordering", () => {
  // Ends a drag the way the list does, with the row moved to where `target` was.
  const drag = async (id, title, target) => {
    const { items } = await phone.data.get(id);
    const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
    const [from, to] = [title, target].map((name) =>
      data.findIndex(({ key }) => key === items.find((row) => row.title === name).id),
    );
    const moved = [...data];
    moved.splice(to, 0, ...moved.splice(from, 1));
    await act(() => onDragEnd({ data: moved, from, to }));
    await settle();
  };
  const create = () =>
    phone.data.create(
      {},
      [..."ABCDXY"].map((title) => itemOf(title, { phase: title < "X" ? "pre" : "post" })),
    );

  test("delete, add, drag and restart give A, E, C, D", async () => {
    const id = await create();
    const post = (await phone.data.get(id)).items.slice(4);
    await openRelease(id);
    await tick("A");
    await tap("Actions for B", "Delete", "Delete item");
    await addItem("E");
    await drag(id, "E", "C");
    await restart(`/release/${id}`);

    expect(itemTitles()).toEqual([..."AECDXY"]);
    const { items } = await phone.data.get(id);
    expect(items.filter(({ phase }) => phase === "post")).toEqual(post);
    expect(
      items
        .filter(({ phase }) => phase === "pre")
        .map(({ position }) => position)
        .sort(),
    ).toEqual([0, 1, 2, 3]);
  });

  test("a row dropped in the other phase stays in its own, and the menu moves rows too", async () => {
    const id = await create();
    await openRelease(id);
    await drag(id, "A", "Y");
    await drag(id, "X", "B");
    await tap("Actions for C", "Move up");
    expect(itemTitles()).toEqual([..."CBDAXY"]);
  });
});

test("row 5: composition is not cut, and 120 characters save", async () => {
  await open("/release-form");
  const start = "あ".repeat(118);
  await fill({ Title: `${start}ほんばん`, "Service name": "api" });
  expect(field("Title").props.maxLength).toBeUndefined();
  await tap("Save");
  sees("Use at most 120 characters.");
  expect(field("Title")).toHaveDisplayValue(`${start}ほんばん`);

  await fill({ Title: `${start}本番` });
  await tap("Save");
  expect((await onlyRelease()).release.title).toBe(`${start}本番`);
});

test("row 6: long text scrolls inside its field, and Save and Go take taps with the keyboard up", async () => {
  const expectKeptClear = (name) => {
    expect(field(name)).toHaveStyle({ maxHeight: 140 });
    let scroller = field(name);
    while (scroller.props.bottomOffset === undefined) scroller = scroller.parent;
    expect(scroller.props.keyboardShouldPersistTaps).toBe("handled");
    return scroller;
  };
  await open("/release-form");
  expectKeptClear("Rollback criteria");
  const sticky = screen.UNSAFE_getAllByType(KeyboardStickyView).find(({ props }) => props.offset);
  expect(within(sticky).getByRole("button", { name: "Save" })).toBeEnabled();

  await restart(`/release/${await inDecision([])}`);
  await tab("Decision");
  expect(expectKeptClear("Reason")).toContainElement(button("Go"));
});

test("row 7: search folds width and case, and takes % literally", async () => {
  await phone.data.create({ serviceName: "ＡＰＩゲートウェイ" });
  await open("/releases");
  await fill({ Search: "api" });
  sees("Spring release");
  await fill({ Search: "%" });
  sees("No matching releases");
});

test("row 8: ticking a reopened blocker does not bring the Go back", async () => {
  await openRelease(await inDecision());
  await tick("Backup");
  await tab("Decision");
  await decide("Go");
  await tab("Checklist");
  await tick("Backup");
  await tap("Reopen item");
  await tick("Backup");
  sees("Decision outdated", "Blocker reopened: Backup", "Go (outdated)");
  expect(button("Next stage")).toBeDisabled();

  await tab("Decision");
  await decide("Go", "Checked again");
  seesNo("Decision outdated");
  await tap("Next stage");
  expect((await onlyRelease()).release.stage).toBe("deploy");
});

test("row 9: a blocker cannot be smuggled to n/a", async () => {
  await openRelease(await inDecision([{ ...BLOCKER, level: "recommended" }]));
  const flip = async () => {
    await fire(item("Backup"), "longPress");
    await tap("Edit");
    await toggle("Blocking");
    await tap("Save");
  };
  await flip();
  await tap("Remove blocker");
  sees("This is required.");
  await fill({ Reason: "Not needed" });
  await tap("Remove blocker");
  await tick("Backup");
  await tick("Backup");
  expect(item("Backup")).toBePartiallyChecked();
  await flip();

  expect((await onlyRelease()).items[0].status).toBe("open");
  await tab("Decision");
  expect(button("Go")).toBeDisabled();
  sees("Blockers removed", "Not needed", /a blocker again/);
});

test("row 10: a rollback stays the outcome through to complete", async () => {
  await openRelease(await phone.data.bringTo(await phone.data.create(), "deploy"), "Monitoring");
  await tap("Record rollback");
  sees("Errors above 1%");
  await fill({ Reason: "Errors at 4%" });
  await tap("Record rollback");
  expect((await onlyRelease()).release).toMatchObject({ stage: "deploy", outcome: "rolledBack" });
  await tap("Cancel", "Next stage", "Next stage", "Close release");

  expect((await onlyRelease()).release).toMatchObject({ stage: "complete", outcome: "rolledBack" });
  sees("Rolled back", "Errors at 4%");
});

test("row 11: a paste gives open items, less the dropped rows, with blockers marked", async () => {
  await openRelease(await phone.data.create());
  await tap("Paste items", "Add items");
  sees(/There are no items to add/);
  await fill({
    "Text to paste": "- [x] Tag <version>\n  * [ ] Push it\n- [ ] Skip\n<!-- - [ ] No -->",
  });
  await toggle("Skip");
  await fire(screen.getByRole("switch", { name: "Blocking: Push it" }), "press");
  await tap("Add items");

  expect((await onlyRelease()).items).toMatchObject([
    { title: "Tag <version>", status: "open", level: "required", blocking: false },
    { title: "Push it", status: "open", blocking: true },
  ]);
  expect((await counts()).events).toBe(2);
});

describe("row 12: a release becomes overdue with no write", () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date("2027-01-10T09:59:20Z"));
    await phone.data.create({ scheduledAt: "2027-01-10T10:00:00Z" });
    AppState.addEventListener.mockClear();
    await open();
    sees("No releases need attention");
  });

  test("while the Dashboard stays open", async () => {
    await wait(100_000);
    sees("Overdue", "Spring release");
  });

  test("when the app is resumed", async () => {
    jest.setSystemTime(new Date("2027-01-10T10:01:00Z"));
    await act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
    );
    sees("Overdue", "Spring release");
  });
});

test("row 13: a due time counts elapsed minutes across a clock change", async () => {
  setTimeZone("America/New_York");
  jest.setSystemTime(new Date("2027-03-14T06:30:00Z"));
  const id = await phone.data.bringTo(await phone.data.create(), "monitoring");
  await phone.data.addCheckpoint(id, "Logs", 60);
  jest.setSystemTime(new Date("2027-03-14T07:29:00Z"));
  await openRelease(id, "Monitoring");
  sees(/Mar 14, 2027, 3:30 AM/);
  seesNo("Overdue");
  await wait(120_000);
  sees("Overdue");
  await pick("OK");
  seesNo("Overdue");
});

test("row 14: an ambiguous reading is refused under its field, and a decimal comma is read", async () => {
  const id = await phone.data.create();
  await phone.data.addMetric(id, { name: "errors", threshold: 1, direction: "below" });
  await openRelease(id, "Monitoring");
  await tap("Add reading");
  await fill({ Value: "1,200" });
  await tap("Save");
  sees(/The comma is ambiguous/);
  await fill({ Value: "1,5" });
  await tap("Save");
  sees("1.5", "Breach");
  await tap("Delete reading 1.5", "Delete reading");
  expect((await counts()).readings).toBe(0);
});
