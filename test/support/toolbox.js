import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { advanceTime, enterText, press } from "./renderApp";

const FIELD_LABELS = { n: "Number", a: "a", b: "b" };
const GRID_SIZE = { width: 320, height: 400 };

/** Types `inputs`, such as `{ a: 240, b: 46 }`, in an English tool screen. */
export async function enterInputs(inputs) {
  for (const [name, value] of Object.entries(inputs)) {
    await enterText(FIELD_LABELS[name], String(value));
  }
}

export async function calculate(inputs) {
  await enterInputs(inputs);
  await press("Calculate");
}

export function getTextContent(element) {
  return typeof element === "string" ? element : element.children.map(getTextContent).join("");
}

/** Returns the texts inside `element`, in display order. */
export function listTexts(element) {
  return within(element).queryAllByText(/./).map(getTextContent);
}

/** Returns the displayed equalities, without spaces or English group separators. */
export function listEqualities() {
  return screen
    .queryAllByTestId("equality")
    .map((element) => getTextContent(element).replace(/,(?=\d)|\s/g, ""));
}

/** Reports the tile grid's last `scrollTo` back to it as a scroll event, as the native view does. */
export async function applyGridScroll() {
  const grid = screen.getByTestId("tile-grid");
  const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
  const contentSize = { width: GRID_SIZE.width, height: y + GRID_SIZE.height };
  act(() => {
    grid.props.onLayout({ nativeEvent: { layout: GRID_SIZE } });
    grid.props.onContentSizeChange(contentSize.width, contentSize.height);
  });
  fireEvent.scroll(grid, {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: GRID_SIZE },
  });
  await advanceTime(1000);
}
