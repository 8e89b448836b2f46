// Dialogs and sheets, apart from any screen.
import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Text } from "react-native";
import { PaperProvider } from "react-native-paper";
import WordsProvider from "../../../components/shell/WordsProvider";
import ActionSheet from "../../../components/UI/overlay/ActionSheet";
import AppDialog from "../../../components/UI/overlay/AppDialog";
import TapShield from "../../../components/UI/overlay/TapShield";
import { Pencil } from "../../../constants/icons";
import { createI18n } from "../../../locales";
import { sees, tap, wait } from "../../support/app";

const show = async (overlay) => {
  render(
    <WordsProvider i18n={createI18n("en")}>
      <PaperProvider>
        <TapShield>{overlay}</TapShield>
      </PaperProvider>
    </WordsProvider>,
  );
  await wait(500);
};

const answer = jest.fn();
const dialog = (
  <AppDialog
    title="Snapshot taken"
    buttons={["Cancel", "Keep", "Delete"].map((label) => ({
      label,
      onPress: () => answer(label.toLowerCase()),
    }))}
  />
);
const choices = [..."123456789"].map((run) => ({ icon: Pencil, label: `Choice ${run}`, run }));
const sheet = (
  <ActionSheet
    title="Snapshot taken"
    header={<Text>Run 4821</Text>}
    choices={choices}
    close={answer}
  />
);

beforeEach(() => {
  answer.mockClear();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
});

test.each([
  ["dialog", dialog],
  ["sheet", sheet],
])("a %s moves the screen reader to its title", async (_, overlay) => {
  await show(overlay);
  const events = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect(events.map(([view, type]) => [view.props.children, type])).toEqual([
    ["Snapshot taken", "focus"],
  ]);
});

test("each of a dialog's three buttons gives its own answer", async () => {
  await show(dialog);
  await tap("Keep", "Delete", "Cancel");
  expect(answer.mock.calls.flat()).toEqual(["keep", "delete", "cancel"]);
});

test("a dialog's content may take the dialog's whole height", async () => {
  await show(dialog);
  expect(screen.getByTestId("modal-surface")).toHaveStyle({ maxHeight: "100%" });
});

test("a sheet shows its header, and closes with the choice that was tapped", async () => {
  await show(sheet);
  sees("Run 4821");
  await tap("Choice 9");
  expect(answer.mock.calls).toEqual([["9"]]);
});
