// A finger on the sortable list: the events that the phone sends to the real gesture handlers.
// A row is named by a text in it, and distances are in rows, where a section header counts as one.
import { act, fireEvent, within } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { cells, frames, layOutList, ROW_HEIGHT, sortableList } from "./sortableList";

const TOUCH = { down: 1, up: 3, cancelled: 4 };
const SPRING_MS = 2000;

const finger = {};

const send = (name, event) => {
  const { handlerTag } = sortableList().findByType(GestureDetector).props.gesture;
  return act(async () => DeviceEventEmitter.emit(name, { handlerTag, ...finger, ...event }));
};
const sendTouch = (eventType) => send("onGestureHandlerEvent", { eventType });
const enter = (state) => {
  const oldState = finger.state;
  finger.state = state;
  return send("onGestureHandlerStateChange", { oldState });
};

export const touchList = async () => {
  await layOutList();
  Object.assign(finger, { state: State.UNDETERMINED, translationY: 0 });
  await sendTouch(TOUCH.down);
  await enter(State.BEGAN);
};

export const pressHandle = async (text) => {
  const row = cells().find(({ view }) => within(view).queryAllByText(text).length > 0);
  if (!row) throw new Error(`No mounted row shows ${text}`);
  await act(async () => fireEvent(within(row.view).getByTestId("drag-handle"), "pressIn"));
  await frames();
};

export const holdHandle = async (text) => {
  await touchList();
  await pressHandle(text);
};

// In steps of half a row, as a finger passes each row on its way.
export const moveFinger = async (rows) => {
  if (finger.state !== State.ACTIVE) await enter(State.ACTIVE);
  const steps = Math.ceil(Math.abs(rows) * 2);
  for (let step = 0; step < steps; step += 1) {
    finger.translationY += (rows * ROW_HEIGHT) / steps;
    await send("onGestureHandlerEvent");
    await frames(34);
  }
};

const finish = async (touch, state) => {
  await sendTouch(touch);
  await enter(state);
  await frames(SPRING_MS);
  await frames();
  await layOutList();
};

export const liftFinger = () =>
  finish(TOUCH.up, finger.state === State.ACTIVE ? State.END : State.FAILED);

// The system takes the touch away, as the scroll view, a call or an edge swipe does.
const cancelTouch = () => finish(TOUCH.cancelled, State.CANCELLED);

export const dragRow = async (text, rows) => {
  await holdHandle(text);
  await moveFinger(rows);
  await liftFinger();
};

export const cancelDrag = async (text, rows = 0) => {
  await holdHandle(text);
  if (rows) await moveFinger(rows);
  await cancelTouch();
};
