// Leaving without a tap on a button: Android's back button, and VoiceOver's escape gesture.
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

const leaveOverlay = () =>
  Platform.OS === "android"
    ? pressBackButton()
    : fire(screen.getAllByRole("heading")[0], "accessibilityEscape");

let id;
beforeEach(async () => {
  id = await phone.data.create();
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
}
