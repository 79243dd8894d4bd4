import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { TABLET, advanceTime, press, renderApp } from "../../support/renderApp";

// Metro bundles the library's sources. The worklets of its CommonJS build, which Jest would load,
// capture the whole react-native module and fail.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));

const URL = "/toolbox/divisors";
const ANIMATION_DURATION_MS = 1000;

/** The sheet does not move until its container, handle and content have been measured. */
function measureViews() {
  const layout = { ...TABLET, x: 0, y: 0 };
  const hostViews = screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");
  act(() => {
    for (const { props } of hostViews) {
      props.onLayout?.({ nativeEvent: { layout }, persist: () => {} });
      props.onContentSizeChange?.(layout.width, layout.height);
    }
  });
}

beforeEach(async () => {
  // The sheet warns that its scroll view has no native handle, which no view has in Jest.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await renderApp(URL);
  await press("Course reminder");
  await advanceTime(ANIMATION_DURATION_MS);
  measureViews();
  await advanceTime(ANIMATION_DURATION_MS);
});

test("the course card gives the definition and the rules", () => {
  expect(screen.getByText(/when dividing a by b leaves no remainder/)).toBeOnTheScreen();
  expect(screen.getByText("The last two digits make a multiple of 4.")).toBeOnTheScreen();
});

test("the close button dismisses the sheet", async () => {
  await press("Close");
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.queryByText("Definition")).toBeNull();
});

test("the back button dismisses the sheet and stays on the tool", async () => {
  // Android sends the back button to an open Modal rather than to BackHandler.
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.queryByText("Definition")).toBeNull();
  expect(screen).toHavePathname(URL);
});
