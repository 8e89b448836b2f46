import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { ScrollView } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import {
  button,
  counts,
  decide,
  field,
  fill,
  fire,
  item,
  nextStage,
  onlyRelease,
  open,
  openRelease,
  phone,
  pick,
  restart,
  returnToApp,
  sees,
  seesNo,
  settle,
  tab,
  tap,
  tick,
  toggle,
  wait,
} from "../../support/app";
import { itemOf } from "../../support/driver";
import { setTimeZone } from "../../support/timeZone";

const BLOCKER = itemOf("Backup", { blocking: true });
const inDecision = async (items = [BLOCKER]) =>
  phone.data.createAt("decision", { owner: "Ops" }, items);

describe.each([
  ["slow", 40],
  ["fast", 0],
])("two taps 50 ms apart, during a %s write", (speed, delay) => {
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

  test("Next stage in deploy, and then its confirmation, reach monitoring and not complete", async () => {
    await openRelease(await phone.data.createAt("deploy"));
    await doubleTap(/^Next stage/);
    await doubleTap("Mark deployed");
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

test("the reason survives a trip to an open item", async () => {
  await openRelease(await inDecision(), "Decision");
  await fill({ Reason: "Almost there" });
  await tap("Actions for Backup", "Show in the checklist");
  await tick("Backup");
  await tab("Decision");
  expect(field("Reason")).toHaveDisplayValue("Almost there");
});

test("composition is not cut, and 120 characters save", async () => {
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

test("long text scrolls inside its field, and Save and Go take taps with the keyboard up", async () => {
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

test("search folds width and case, and takes % literally", async () => {
  await phone.data.create({ serviceName: "ＡＰＩゲートウェイ" });
  await open("/releases");
  await fill({ Search: "api" });
  sees("Spring release");
  await fill({ Search: "%" });
  sees("No matching releases");
});

test("search finds words in any order, without accents, and a version, from the top", async () => {
  await phone.data.create({ title: "Invoice export rollout" });
  await phone.data.create({ title: "Café menu" });
  await phone.data.create({ version: "4.12" });
  await open("/releases");
  for (const [Search, title] of [
    ["rollout invoice", "Invoice export rollout"],
    ["cafe", "Café menu"],
    ["4.12", "Spring release"],
  ]) {
    ScrollView.prototype.scrollTo.mockClear();
    await fill({ Search });
    expect(screen.getByText(/rollout|menu|Spring/)).toHaveTextContent(title);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  }
});

test("ticking a reopened blocker does not bring the Go back", async () => {
  await openRelease(await inDecision());
  await tick("Backup");
  await tab("Decision");
  await decide("Go");
  await tab("Checklist");
  await tick("Backup");
  await tap("Reopen item");
  await tick("Backup");
  sees("Decision outdated", "Blocker reopened: Backup", "Go (outdated)");
  seesNo("Next stage");

  await tap("Record decision");
  await decide("Go", "Checked again");
  seesNo("Decision outdated");
  await nextStage();
  expect((await onlyRelease()).release.stage).toBe("deploy");
});

test("a blocker cannot be smuggled to n/a", async () => {
  await openRelease(await inDecision([{ ...BLOCKER, level: "recommended" }]), "Checklist");
  const flip = async () => {
    await fire(item("Backup"), "longPress");
    await tap("Edit");
    await toggle("Blocking");
    await tap("Save");
  };
  await flip();
  await tap("Waive");
  sees("This is required.");
  await fill({ Reason: "Not needed" });
  await tap("Waive");
  await tick("Backup");
  await tick("Backup");
  expect(item("Backup")).toBePartiallyChecked();
  await flip();

  expect((await onlyRelease()).items[0].status).toBe("open");
  await tab("Decision");
  expect(button("Go")).toBeDisabled();
  sees("Blockers removed", "Not needed", /a blocker again/);
});

test("a rollback stays the outcome through to complete", async () => {
  await openRelease(await phone.data.createAt("deploy"), "Monitoring");
  await tap("Record rollback");
  sees("Errors above 1%");
  await fill({ Reason: "Errors at 4%" });
  await tap("Record rollback");
  expect((await onlyRelease()).release).toMatchObject({ stage: "deploy", outcome: "rolledBack" });
  await tap("Keep it open");
  await nextStage("Close release");

  expect((await onlyRelease()).release).toMatchObject({
    stage: "complete",
    deployedAt: null,
    outcome: "rolledBack",
  });
  sees("Rolled back", "Errors at 4%");
});

describe("a release becomes overdue with no write", () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date("2027-01-10T09:59:20Z"));
    await phone.data.create({ scheduledAt: "2027-01-10T10:00:00Z" });
    await open();
    sees("No releases need attention");
  });

  test("while the Dashboard stays open", async () => {
    await wait(100_000);
    sees("Overdue", "Spring release");
  });

  test("when the app is resumed", async () => {
    jest.setSystemTime(new Date("2027-01-10T10:01:00Z"));
    await returnToApp();
    sees("Overdue", "Spring release");
  });
});

test("a due time counts elapsed minutes across a clock change", async () => {
  setTimeZone("America/New_York");
  jest.setSystemTime(new Date("2027-03-14T06:30:00Z"));
  const id = await phone.data.createAt("monitoring");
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

test("an ambiguous reading is refused under its field, and a decimal comma is read", async () => {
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
