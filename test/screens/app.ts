import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Dimensions,
  Platform,
} from "react-native";

import { loadRecords, saveRecords } from "@/device/records";
import { applyChanges, NEW_PROGRESS } from "@/rules/changes";
import type { Changes } from "@/types/progress";

import { device, newDevice } from "../stand-ins/device";

export { device };

export const TODAY = new Date(2027, 0, 7, 10);
export const DAY = 86_400_000;

const STEP_MILLISECONDS = 100;

type Name = string | RegExp;

// The router's test library replaces Reanimated with a mock that lacks part of its API.
jest.dontMock("react-native-reanimated");

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: TODAY });
  Object.assign(device, newDevice());
  setWindow(390, 844);
});

afterEach(() => {
  if (complaints.some(({ mock }) => mock.calls.length > 0)) {
    throw new Error("The app wrote an error or a warning to the console");
  }
});

export function setWindow(width: number, height: number) {
  const window = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

type Drawn = { type: string; children: (Drawn | string)[] | null };

/** A browser draws a string that is outside any Text; a phone does not. */
function looseStrings(node: Drawn | string): string[] {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(looseStrings);
}

/** Lets time pass, in steps, since the app sets some timers only once it has redrawn. */
export async function wait(milliseconds = 0) {
  let left = milliseconds;
  do {
    const step = Math.min(left, STEP_MILLISECONDS);
    await act(() => jest.advanceTimersByTimeAsync(step));
    left -= step;
  } while (left > 0);
  expect([screen.toJSON()].flat().flatMap(looseStrings)).toEqual([]);
}

export async function store(records: Changes) {
  const progress = applyChanges(NEW_PROGRESS, records);
  await saveRecords(device.storage, progress, { rows: progress, reset: true });
}

/** Starts the whole app at an address, on top of any progress given. */
export async function open(address: string, records?: Changes) {
  if (records) await store(records);
  renderRouter("./app", { initialUrl: address });
  await wait();
}

/** Kills the app and starts it again on the same storage. */
export async function restart(address: string) {
  screen.unmount();
  await open(address);
}

export async function moveAppTo(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

export function control(name: Name, role = "button") {
  return screen.getByRole(role, { name });
}

export function heading(name: Name) {
  return screen.getByRole("heading", { name });
}

/** The first place where the text is shown, or null. */
export function text(content: Name) {
  return screen.queryAllByText(content)[0] ?? null;
}

function textOf(node: Drawn | string): string {
  return typeof node === "string" ? node : (node.children ?? []).map(textOf).join("");
}

/** All the text that is drawn. Unlike a query, it leaves out what an Activity hides. */
export function drawnText() {
  return [screen.toJSON()].flat().map(textOf).join("");
}

export async function tap(element: ReturnType<typeof control>) {
  fireEvent.press(element);
  await wait();
}

export async function press(name: Name, role?: string) {
  await tap(control(name, role));
}

/** Both taps land before the screen is redrawn. */
export async function doubleTap(name: Name) {
  const element = control(name);
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await wait();
}

/** The stack's own view around the screen that is showing. */
export function nativeScreen() {
  let [element] = screen.getAllByRole("heading");
  while (String(element.type) !== "RNSScreen") element = element.parent;
  return element;
}

/** Android's Back button, or the swipe from the edge on iOS. */
export async function goBack() {
  if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else fireEvent(nativeScreen(), "dismissed", { nativeEvent: { dismissCount: 1 } });
  await wait();
}

export async function type(label: string, content: string) {
  fireEvent.changeText(screen.getByLabelText(label), content);
  await wait();
}

/** The device reports something about the latest sound. */
export async function sound(event: "playing" | "paused" | "ended" | "failed") {
  act(() => device.speaker.latest.emit(event));
  await wait();
}

/** Everything that the screen reader has been asked to say. */
export function announcements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([message]) => message);
}

/** The progress that a restart would find. */
export async function saved() {
  const loaded = await loadRecords(device.storage);
  if (loaded === "newer") throw new Error("The store was written by a later release");
  return loaded.progress;
}

export async function savedPoints() {
  return (await saved()).stats.totalPoints;
}
