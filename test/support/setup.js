import * as fc from "fast-check";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// Jest has no native manifest; a build embeds the app configuration there.
jest.mock("expo-constants", () => {
  const constantsModule = jest.requireActual("expo-constants");
  const constants = { ...constantsModule.default, expoConfig: require("../../app.config") };
  return { ...constantsModule, __esModule: true, default: constants };
});

// Tests use the real library, and control only the system's reduced-motion setting. Requiring it here
// caches it before expo-router's testing library registers a mock that the bottom sheet cannot run on.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(() => false),
}));
require("react-native-reanimated").setUpTests();
require("expo-router/testing-library");

// The toast library reads React Native's deprecated SafeAreaView, which warns once per test file.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith("SafeAreaView has been deprecated")) printWarning(...values);
};

fc.configureGlobal({ seed: 2027, numRuns: 100 });

// React reports invalid keys and updates outside act() through console.error.
beforeEach(() => {
  jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  expect(console.error.mock.calls).toEqual([]);
});
