// Runs the real routes on real SQLite, and works them by their accessible names.
import { format } from "node:util";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getCalendars, getLocales } from "expo-localization";
import { renderRouter } from "expo-router/testing-library";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState, BackHandler, Platform } from "react-native";
import { openSqliteStore } from "../../data/sqliteStore";
import { createDriver } from "./driver";
import { willPick } from "./filePicker";
import { disk, resetDisk } from "./fileSystemStandIn";
import { openSharedDatabase, startRuntime } from "./runtime";
import { openTestDatabase } from "./sqlite";
import "./timeZone";

// `db` is the phone's database, and `data` seeds and reads it behind the screens' back.
// `clipboard` is the text last copied.
export const phone = {};

const [backListeners, appStateListeners] = [new Set(), new Set()];
const listenWith = (listeners) => (name, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

// A test fails if the app logs an error or React warns, unless the test takes the message.
const logged = [];
export const takeLog = () => logged.splice(0).join("\n");
afterEach(() => expect(takeLog()).toBe(""));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-10T09:20:00Z") });
  phone.db = openTestDatabase();
  phone.data = createDriver(await openSqliteStore(phone.db));
  phone.clipboard = null;
  jest.spyOn(console, "error").mockImplementation((...parts) => logged.push(format(...parts)));
  startRuntime();
  openDatabaseAsync
    .mockReset()
    .mockImplementation(async (name, options) => openSharedDatabase(phone.db, options));
  setStringAsync.mockReset().mockImplementation(async (text) => {
    phone.clipboard = text;
    return true;
  });
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  getLocales.mockReturnValue([{ languageCode: "en" }]);
  isAvailableAsync.mockResolvedValue(true);
  shareAsync.mockReset();
  resetDisk();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation(listenWith(backListeners));
  AppState.addEventListener.mockImplementation(listenWith(appStateListeners));
});

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

// Long enough for a write, and for the guard against double taps to lift.
export const settle = async () => {
  await wait(1);
  await wait(350);
};

export const open = async (initialUrl = "/") => {
  renderRouter("./app", { initialUrl });
  await settle();
  await settle();
};

// The root is mounted again in the same runtime, as when Android makes its Activity anew.
export const remount = async (url) => {
  screen.unmount();
  await open(url);
};

// The app is ended and launched again, in a new JavaScript runtime.
export const restart = async (url) => {
  screen.unmount();
  startRuntime();
  await open(url);
};

// Waits until what was typed is on disk.
export const typeAndRestart = async (url, values) => {
  await fill(values);
  await wait(600);
  await restart(url);
};

const becomes = (state) => () =>
  act(async () => [...appStateListeners].forEach((listener) => listener(state)));
export const [leaveApp, returnToApp] = [becomes("background"), becomes("active")];

export const openRelease = async (id, segment) => {
  await open(`/release/${id}`);
  if (segment) await tab(segment);
};

// A query by name also finds a card that merely holds the text, so an exact match goes first.
export const button = (name) => {
  const found = screen.getAllByRole("button", { name });
  const textsIn = (element) => within(element).queryAllByText(/./).length;
  const [only, ...others] = found.length > 1 ? found.filter((one) => textsIn(one) === 1) : found;
  expect(others).toHaveLength(0);
  return only;
};

const startingWith = (name) =>
  name instanceof RegExp ? name : new RegExp(`^${name.replace(/[^\p{L}\d]/gu, "\\$&")}`);

// iOS has no trait for a tab, so there it is a button that is selected or not.
const tabNamed = (name) => {
  const [only, ...others] = screen
    .getAllByRole(Platform.OS === "ios" ? "button" : "tab", { name: startingWith(name) })
    .filter(({ props }) => props.accessibilityState?.selected !== undefined);
  if (!only || others.length > 0) throw new Error(`Expected exactly one tab named ${name}`);
  return only;
};
export const field = (name) => screen.getByLabelText(name);
export const item = (title) => screen.getByRole("checkbox", { name: startingWith(`${title},`) });
export const itemTitles = () =>
  screen.queryAllByRole("checkbox").map((box) => box.props.accessibilityLabel.split(",")[0]);

export const fire = async (element, ...event) => {
  await act(async () => void fireEvent(element, ...event));
  await settle();
};
export const press = (element) => fire(element, "press");
export const tap = async (...names) => {
  for (const name of names) await press(button(name));
};
export const tab = (name) => press(tabNamed(name));
export const pick = (name) => press(screen.getByRole("radio", { name }));
export const toggle = (name) => press(screen.getByRole("checkbox", { name }));
export const tick = (title) => press(item(title));
export const fill = async (values) => {
  for (const [name, text] of Object.entries(values)) await fire(field(name), "changeText", text);
};

export const sees = (...texts) => {
  for (const text of texts) expect(screen.getAllByText(text)).not.toHaveLength(0);
};
export const seesNo = (text) => expect(screen.queryByText(text)).toBeNull();

export const addItem = async (title, { blocking } = {}) => {
  await tap("Add item");
  await fill({ "Item title": title });
  if (blocking) await toggle("Blocking");
  await tap("Save");
};

export const decide = async (verdict, reason = "Checked") => {
  await fill({ Reason: reason });
  await tap(verdict);
};

// Presses Next stage, and then the buttons of any question that it raises.
export const nextStage = (...answers) => tap(/^Next stage/, ...answers);

export const pressBackButton = async () => {
  await act(async () => void [...backListeners].reverse().some((listener) => listener()));
  await settle();
};

export const lastShared = () => {
  const [uri, options] = shareAsync.mock.lastCall;
  return { name: uri.split("/").pop(), text: disk.files.get(uri).toString(), options };
};

export const importFile = async (content) => {
  willPick(Buffer.from(content));
  await tap("Import backup");
};

export const counts = () => phone.data.releaseStore.list("counts");
export const onlyRelease = async () => {
  const cards = await phone.data.releaseStore.list("releases", { limit: 2 });
  expect(cards).toHaveLength(1);
  return phone.data.get(cards[0].release.id);
};
export const storedDrafts = async () => (await phone.data.releaseStore.get("drafts")).drafts;
