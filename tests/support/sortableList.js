// Stands in for the native side of the sortable list on screen: its layout and its scroll view.
// Every row and section header is ROW_HEIGHT tall, and the list's own header takes no room.
import { act, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

export const ROW_HEIGHT = 60;
export const LIST_HEIGHT = 600;
const WIDTH = 390;

export const frames = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

export const sortableList = () => screen.UNSAFE_getAllByType(DraggableFlatList).at(-1);
const scroller = () => sortableList().findByType(ScrollView);
const isHost = ({ type }) => typeof type === "string";

// The mounted rows and section headers, as { index, view }.
export const cells = () =>
  sortableList()
    .findAll(({ props }) => props.cellKey && props.item, { deep: false })
    .map((cell) => ({ index: cell.props.index, view: cell.find(isHost) }));

const offsets = new WeakMap();
export const scrollOffset = () => offsets.get(scroller().instance) ?? 0;

const contentHeight = () => sortableList().props.data.length * ROW_HEIGHT;

// As on a phone, a view hears of its layout only when that changes.
const places = new WeakMap();
const place = (view, y, height) => {
  const { instance } = view.parent;
  if (places.get(instance) === y) return;
  places.set(instance, y);
  instance.measureLayout = (container, onSuccess) => onSuccess(0, y, WIDTH, height);
  view.props.onLayout({ nativeEvent: { layout: { x: 0, y, width: WIDTH, height } } });
};

export const layOutList = async () => {
  await act(async () => {
    place(sortableList().findByType(View).find(isHost), 0, LIST_HEIGHT);
    place(scroller().find(isHost), 0, LIST_HEIGHT);
    scroller().props.onContentSizeChange(WIDTH, contentHeight());
    for (const { index, view } of cells()) place(view, index * ROW_HEIGHT, ROW_HEIGHT);
  });
  await frames(300);
};

const reportScroll = async (y) => {
  offsets.set(scroller().instance, y);
  const nativeEvent = {
    eventName: "onScroll",
    contentOffset: { x: 0, y },
    contentSize: { width: WIDTH, height: contentHeight() },
    layoutMeasurement: { width: WIDTH, height: LIST_HEIGHT },
  };
  await act(async () => scroller().props.onScroll({ nativeEvent, timeStamp: Date.now() }));
  await frames();
  await layOutList();
};

// Scrolls a screen at a time, so that the rows on the way are mounted and measured.
export const scrollListTo = async (y) => {
  await layOutList();
  while (scrollOffset() !== y) {
    await reportScroll(Math.min(y, scrollOffset() + LIST_HEIGHT));
  }
};

// Carries out the scrolls that the app asks for, until it asks for no more.
export const followScrolls = async () => {
  const { scrollTo } = scroller().instance;
  await layOutList();
  while (scrollTo.mock.lastCall) {
    const [{ y }] = scrollTo.mock.lastCall;
    scrollTo.mockClear();
    await reportScroll(y);
  }
};

// Whether the list scrolls and its rows take taps.
export const listResponds = () =>
  scroller().props.scrollEnabled &&
  cells().every(({ view }) => view.props.pointerEvents !== "none");
