import { AppState, Platform } from "react-native";

import { subscribeToForeground } from "../../src/helpers/subscribeToForeground";

const handlers = new Map();

function subscribeOn(platformName) {
  jest.replaceProperty(Platform, "OS", platformName);
  const listener = jest.fn();
  return { listener, unsubscribe: subscribeToForeground(listener) };
}

function emitChange(appState) {
  AppState.currentState = appState;
  handlers.get("change")(appState);
}

beforeEach(() => {
  handlers.clear();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((eventName, handler) => {
    handlers.set(eventName, handler);
    return { remove: () => handlers.delete(eventName) };
  });
});

test("iOS subscribes to no focus event", () => {
  subscribeOn("ios");

  expect([...handlers.keys()]).toEqual(["change"]);
});

test("Android's notification shade leaves the foreground without a change of state", () => {
  const { listener } = subscribeOn("android");

  handlers.get("blur")();
  handlers.get("focus")();

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test("Android is not in the foreground while it is active without focus", () => {
  const { listener } = subscribeOn("android");

  handlers.get("blur")();
  emitChange("background");
  emitChange("active");

  expect(listener).toHaveBeenLastCalledWith(false);
});

test("unsubscribing removes every handler", () => {
  subscribeOn("android").unsubscribe();

  expect(handlers.size).toBe(0);
});
