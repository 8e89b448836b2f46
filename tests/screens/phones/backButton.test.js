// Leaving without a tap on a button: Android's back button, iOS's swipe back, and VoiceOver's escape gesture.
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  counts,
  field,
  fill,
  fire,
  openRelease,
  phone,
  pressBackButton,
  sees,
  seesNo,
  tap,
} from "../../support/app";
import { itemOf } from "../../support/driver";

const leaveOverlay = () =>
  Platform.OS === "android"
    ? pressBackButton()
    : fire(screen.getAllByRole("heading")[0], "accessibilityEscape");

let id;
beforeEach(async () => {
  id = await phone.data.create({}, [itemOf("A")]);
  await openRelease(id);
});

test("going back closes a menu, and stays on the screen", async () => {
  await tap("More actions");
  await leaveOverlay();
  seesNo("Share as Markdown");
  expect(screen).toHavePathname(`/release/${id}`);
});

test("going back cancels a dialog, and stays on the screen", async () => {
  await tap("More actions", "Delete");
  sees("Cancel");
  await leaveOverlay();
  seesNo("Cancel");
  expect(screen).toHavePathname(`/release/${id}`);
  expect((await counts()).releases).toBe(1);
});

if (Platform.OS === "android") {
  test.each([
    ["an item", ["Add item"], "Item title"],
    ["a release", ["More actions", "Edit"], "Title"],
  ])("the back button asks before the changed form of %s is lost", async (_, taps, name) => {
    await tap(...taps);
    await fill({ [name]: "Half typed" });
    await pressBackButton();
    sees("Discard your changes?");
    await pressBackButton();
    expect(field(name)).toHaveDisplayValue("Half typed");
    await pressBackButton();
    await tap("Discard changes");
    expect(screen).toHavePathname(`/release/${id}`);
    await pressBackButton();
    expect(screen).toHavePathname("/");
  });

  test("the back button leaves a form over Organize first, and then Organize", async () => {
    await tap("Organize", "More actions", "Edit");
    await pressBackButton();
    expect(screen).toHavePathname(`/release/${id}`);
    sees("None selected");
    await pressBackButton();
    seesNo("None selected");
  });
}

if (Platform.OS === "ios") {
  test("a swipe back is held over a changed form, which asks first", async () => {
    const front = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1);
    const swipeBack = () =>
      fire(front(), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
    await tap("Add item");
    expect(front().props.preventNativeDismiss).toBeFalsy();
    await fill({ "Item title": "Half typed" });
    expect(front().props.preventNativeDismiss).toBe(true);

    await swipeBack();
    await tap("Keep editing");
    expect(field("Item title")).toHaveDisplayValue("Half typed");
    await swipeBack();
    await tap("Discard changes");
    expect(screen).toHavePathname(`/release/${id}`);
  });
}
