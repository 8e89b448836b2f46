import {
  hideKeyboard,
  KEYBOARD_HEIGHT,
  layOutDialog,
  scrollerOf,
  showKeyboard,
  stylesAround,
  stylesInside,
} from "../../support/keyboard";
import { DeviceEventEmitter, View } from "react-native";
import {
  button,
  decide,
  field,
  fill,
  open,
  openRelease,
  phone,
  sees,
  tap,
} from "../../support/app";
import { itemOf } from "../../support/driver";

const HOME_BAR = 34;
const holding = (style) => expect.objectContaining(style);

afterEach(() => DeviceEventEmitter.emit("keyboardDidHide", { height: 0 }));

test("a short form gains the keyboard's height to scroll in, and Save rides above it", async () => {
  await open(`/release/${await phone.data.create()}/item`);
  await showKeyboard();
  expect(stylesInside(scrollerOf(field("Section")))).toContainEqual(
    holding({ paddingBottom: KEYBOARD_HEIGHT + 1 }),
  );
  expect(stylesAround(button("Save"))).toContainEqual(
    holding({ transform: [{ translateY: HOME_BAR - KEYBOARD_HEIGHT }] }),
  );
});

test("a short paste preview gains the keyboard's height to scroll in", async () => {
  await open(`/release/${await phone.data.create()}/paste`);
  await fill({ "Text to paste": "One\nTwo" });
  const roomBelow = () =>
    scrollerOf(field("Text to paste")).props.contentContainerStyle.paddingBottom;
  const before = roomBelow();
  await showKeyboard();
  expect(roomBelow()).toBe(before + KEYBOARD_HEIGHT);
});

test("a dialog that asks for a reason makes room for the keyboard", async () => {
  const id = await phone.data.createAt("decision", {}, [itemOf("A", { blocking: true })]);
  await openRelease(id, "Checklist");
  await tap("Actions for A", "Delete");
  await layOutDialog();
  await showKeyboard();
  expect(stylesAround(field("Reason"))).toContainEqual(holding({ paddingBottom: KEYBOARD_HEIGHT }));
});

test.each(["Go", "No-Go"])(
  "after a %s, the result stays in view as the keyboard closes",
  async (verdict) => {
    await openRelease(await phone.data.createAt("decision", { owner: "Ops" }));
    const { scrollTo } = scrollerOf(field("Reason")).instance;
    const position = () => scrollTo.mock.lastCall[0].y;
    await showKeyboard();
    expect(position()).toBeGreaterThan(0);
    await decide(verdict);
    expect(position()).toBe(0);
    scrollTo.mockClear();
    await hideKeyboard();
    expect(scrollTo).not.toHaveBeenCalled();
  },
);

describe("Save scrolls to the first faulty field", () => {
  const FIELD_TOP = 900;
  const saveTwice = async (anyField, error) => {
    const { scrollTo, measure } = scrollerOf(field(anyField)).instance;
    measure.mockImplementation((report) => report(0, 0, 390, 600));
    View.prototype.measureLayout.mockImplementation((inner, report) =>
      report(0, FIELD_TOP, 390, 80),
    );
    // The second time, a text field has the focus already.
    await tap("Save");
    scrollTo.mockClear();
    await tap("Save");
    sees(error);
    expect(scrollTo.mock.calls).toEqual([[holding({ y: FIELD_TOP - 24 })]]);
  };

  test("when it is a text", async () => {
    await open("/release-form");
    await saveTwice("Title", "This is required.");
  });

  test("when it is a choice", async () => {
    await open(`/release/${await phone.data.create()}/metric`);
    await fill({ Name: "errors", Threshold: "1" });
    await saveTwice("Name", "A threshold needs a direction.");
  });

  test("when it is a time", async () => {
    const id = await phone.data.create();
    await open(`/release/${id}/reading/${(await phone.data.addMetric(id, { name: "errors" })).id}`);
    await fill({ Value: "1" });
    jest.setSystemTime(new Date("2027-01-09T00:00:00Z"));
    await saveTwice("Value", "This cannot be in the future.");
  });

  test("when it stands above a template's items", async () => {
    await open("/template");
    const { scrollTo } = scrollerOf(field("Name")).instance;
    scrollTo.mockClear();
    await tap("Save");
    expect(scrollTo).toHaveBeenCalledWith(holding({ y: 0 }));
  });
});
