// The phones' sortable list, worked through the drag library's own gesture handlers.
import { act, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Text, View } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import SortableList from "../../../components/items/SortableList";
import {
  cancelDrag,
  dragRow,
  holdHandle,
  liftFinger,
  moveFinger,
  pressHandle,
  touchList,
} from "../../support/dragging";
import {
  cells,
  followScrolls,
  frames,
  LIST_HEIGHT,
  listResponds,
  ROW_HEIGHT,
  scrollListTo,
  scrollOffset,
} from "../../support/sortableList";

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHASES = { pre: ["A", "B", "C"], empty: [], post: ["X", "Y", "Z"] };
const numbered = (length) => ({ pre: Array.from({ length }, (_, index) => `R${index}`) });
const save = jest.fn();

const List = ({ initial, focusId, untitled }) => {
  const [order, setOrder] = useState(initial);
  const rows = Object.entries(order).flatMap(([section, ids]) => [
    ...(untitled ? [] : [{ key: section }]),
    ...ids.map((key) => ({ key, section })),
  ]);
  const move = async (id, index) => {
    if (!(await save(id, index))) return;
    const { section } = rows.find(({ key }) => key === id);
    setOrder({
      ...order,
      [section]: order[section].filter((other) => other !== id).toSpliced(index, 0, id),
    });
  };
  const renderRow = ({ key, section }, handle) => (
    <View>
      <Text testID={section && "row"}>{key}</Text>
      {section && handle}
    </View>
  );
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <SortableList rows={rows} renderRow={renderRow} onMove={move} targetKey={focusId} />
    </SafeAreaInsetsContext>
  );
};

const show = async (initial, props) => {
  render(<List initial={initial} {...props} />);
  await frames();
};
const shown = () =>
  screen
    .getAllByTestId("row")
    .map(({ props }) => props.children)
    .join("");
const displaced = () =>
  cells()
    .filter(({ view }) => getAnimatedStyle(view).transform[0].translateY !== 0)
    .map(({ index }) => index);

const expectUntouched = () => {
  expect(listResponds()).toBe(true);
  expect(displaced()).toEqual([]);
  expect(save).not.toHaveBeenCalled();
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  save.mockResolvedValue(true);
});

describe("a drop", () => {
  test.each([
    ["lower down", "A", 2, 2, "BCAXYZ"],
    ["higher up in a later section", "Z", -1, 1, "ABCXZY"],
    ["past the end of its section", "B", 5, 2, "ACBXYZ"],
    ["before the start of its section", "Y", -5, 0, "ABCYXZ"],
  ])("%s is saved with its index in the section", async (_, id, rows, index, order) => {
    await show(PHASES);
    await dragRow(id, rows);
    expect(save.mock.calls).toEqual([[id, index]]);
    expect(shown()).toBe(order);
    expect(displaced()).toEqual([]);
    expect(listResponds()).toBe(true);
  });

  test("of a section's last row into the next section moves nothing", async () => {
    await show(PHASES);
    await dragRow("C", 3);
    expectUntouched();
  });

  test("after scrolling lands where the finger is", async () => {
    await show(numbered(60));
    await scrollListTo(30 * ROW_HEIGHT);
    await dragRow("R32", 3);
    expect(save.mock.calls).toEqual([["R32", 35]]);
  });

  test("works in sections that have no header", async () => {
    await show(PHASES, { untitled: true });
    await dragRow("X", 1);
    expect(shown()).toBe("ABCYXZ");
  });

  test("stays on show while it is saved, and springs back if that fails", async () => {
    let answer;
    save.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await show(PHASES);
    await dragRow("A", 5);
    expect(shown()).toBe("BCAXYZ");
    await act(async () => answer(false));
    expect(shown()).toBe("ABCXYZ");
  });
});

describe("the list lets go of a row", () => {
  test.each([0, 2])("when the touch is cancelled after %i rows, and drags again", async (rows) => {
    await show(PHASES);
    await cancelDrag("A", rows);
    expectUntouched();
    await dragRow("A", 1);
    expect(shown()).toBe("BACXYZ");
  });

  test("when its handle is tapped after a swipe", async () => {
    await show(PHASES);
    await touchList();
    await moveFinger(2);
    await liftFinger();
    await holdHandle("A");
    expect(listResponds()).toBe(false);
    await liftFinger();
    expectUntouched();
  });

  test("when the press arrives only after the finger has gone", async () => {
    await show(PHASES);
    await touchList();
    await liftFinger();
    await pressHandle("A");
    expectUntouched();
  });

  test("that was only tapped, so that the next drag still scrolls the list at its edge", async () => {
    await show(numbered(20));
    await holdHandle("R5");
    await liftFinger();
    await scrollListTo(3 * ROW_HEIGHT);
    await holdHandle("R6");
    await moveFinger(6);
    await followScrolls();
    expect(scrollOffset()).toBe(21 * ROW_HEIGHT - LIST_HEIGHT);
  });
});

test("each row that gets the focus is scrolled into view, also one that was not mounted", async () => {
  const initial = numbered(120);
  await show(initial);
  expect(screen.queryByText("R110")).toBeNull();
  for (const row of [110, 5]) {
    screen.rerender(<List initial={initial} focusId={`R${row}`} />);
    await followScrolls();
    const top = (row + 1) * ROW_HEIGHT - scrollOffset();
    expect(top).toBeGreaterThanOrEqual(0);
    expect(top).toBeLessThan(LIST_HEIGHT - ROW_HEIGHT);
    expect(screen.getByText(`R${row}`)).toBeOnTheScreen();
  }
});
