import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import { AppState, BackHandler, Dimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ServicesContext } from "../../src/context/ServicesContext";
import { createMemoryStorage } from "../fakes/createMemoryStorage";
import { findUnlabelledControls } from "./findUnlabelledControls";

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 390, height: 844 };

const appStateListeners = new Set();
const backListeners = new Set();

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, "addEventListener").mockImplementation((eventName, listener) => {
    if (["change", "hardwareBackPress"].includes(eventName)) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

function setWindowSize(size) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  Dimensions.set({ window: metrics, screen: metrics });
}

function checkControlLabels() {
  // A benchmark measures elapsed time, which the check would inflate.
  if (!process.env.BENCHMARK) expect(findUnlabelledControls()).toEqual([]);
}

/** Advances the fake clock by `durationMs`, running timers and pending promises. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the app at `url` with the real router and store, and resolves to its services.
 * The language is English unless `language` or `storage` says otherwise. `collections` is the
 * initial stored data. `isMotionReduced` is the system setting. `onRender` is a React Profiler callback.
 */
export async function renderApp(url, options = {}) {
  const { language = "en", collections, windowSize = TABLET, onRender = () => {} } = options;
  const services = {
    storage:
      options.storage ??
      createMemoryStorage({ settings: { language, sound: false }, ...collections }),
    pickResultsFile: options.pickResultsFile ?? jest.fn(async () => null),
    playSound: options.playSound ?? jest.fn(),
  };
  AppState.currentState = "active";
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
  setWindowSize(windowSize);
  useReducedMotion.mockReturnValue(options.isMotionReduced ?? false);

  function Wrapper({ children }) {
    return (
      <Profiler id="app" onRender={onRender}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    );
  }

  renderRouter("./src/app", { initialUrl: url, wrapper: Wrapper });
  await advanceTime(0);
  checkControlLabels();
  return services;
}

/** Unmounts the app, then launches it again; pass the previous `storage` in `options`. */
export async function relaunchApp(url, options) {
  screen.unmount();
  return renderApp(url, options);
}

/**
 * Presses the control whose accessible name is `label`, then runs the writes that it starts.
 * Like `renderApp`, it checks that every control on the resulting screen has a role and a label.
 */
export async function press(label, container = screen) {
  fireEvent.press(container.getByLabelText(label));
  await advanceTime(0);
  checkControlLabels();
}

export function pressInDialog(label) {
  return press(label, within(screen.getByTestId("dialog")));
}

export async function enterText(label, text) {
  const input = screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");
  fireEvent.changeText(input, text);
  await advanceTime(0);
}

export async function resizeWindow(size) {
  act(() => setWindowSize(size));
  await advanceTime(0);
}

/** `appState` is "active", "inactive" or "background". */
export async function changeAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime(0);
}

/** Simulates Android's back button: the latest listener that returns true handles it. */
export async function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await advanceTime(0);
}
