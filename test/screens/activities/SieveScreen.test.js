import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import * as cellFaceModule from "../../../src/components/sieve/SieveCellFace";
import {
  PHONE,
  advanceTime,
  press,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const PHONE_CELL = { width: 35.8, height: 35 };

async function pressNumbers(numbers) {
  for (const number of numbers) await press(String(number));
}

async function crossMultiplesOfTwo() {
  await pressNumbers([2, 4, 6, 8, 10, 12]);
  await press("Cross out the rest");
}

/** Drags through `cells`, each `[columnIndex, rowIndex]`, on a phone. */
async function dragOverCells(gestureTestId, cells) {
  const [start, ...points] = cells.map(([columnIndex, rowIndex]) => ({
    x: (columnIndex + 0.5) * PHONE_CELL.width,
    y: (rowIndex + 0.5) * PHONE_CELL.height,
  }));
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, ...start },
      ...[start, ...points].map((point) => ({ state: State.ACTIVE, ...point })),
    ]),
  );
  await advanceTime(0);
}

function scrollGrid(y) {
  fireEvent.scroll(screen.getByTestId("number-grid"), { nativeEvent: { contentOffset: { y } } });
}

function getHomeCard() {
  return within(screen.getByRole("button", { name: "Sieve of Eratosthenes" }));
}

function listNumbersWithStatus(statusLabel) {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === "string" && props.accessibilityValue?.text === statusLabel,
  ).map(({ props }) => Number(props.accessibilityLabel));
}

test("the activity opens with its goal and suggests 2", async () => {
  await renderApp("/sieve");

  expect(screen.getByText("Find all the prime numbers up to 100")).toBeOnTheScreen();
  expect(screen.getByText(/Start with 2\./)).toBeOnTheScreen();
});

test("the sieve is played to its end, with wrong taps on the way", async () => {
  const { storage } = await renderApp("/sieve");

  await pressNumbers([21]);
  await crossMultiplesOfTwo();
  await pressNumbers([3, 9, 11, 15, 21, 27, 33]);
  await press("Cross out the rest");
  await pressNumbers([25, 5, 25, 35, 55, 65, 85, 95, 7, 49, 77, 91]);

  expect(screen.getByLabelText("Primes found 25")).toBeOnTheScreen();
  expect(screen.getByText("11 × 11 > 100")).toBeOnTheScreen();
  expect(listNumbersWithStatus("prime")).toHaveLength(25);
  expect(storage.getCollection("activityProgress")).toMatchObject([{ step: 4, completed: true }]);
});

test("a prime outlines its multiples", async () => {
  await renderApp("/sieve");

  await press("23");

  expect(screen.getAllByTestId("sieve-highlight")).toHaveLength(3);
});

test("a tap on a composite flashes with its reason", async () => {
  await renderApp("/sieve", { language: "fr", windowSize: PHONE });

  await press("21");

  expect(screen.getByText("21 = 3 × 7")).toBeOnTheScreen();
  expect(screen.getByText("21 n’est pas premier.")).toBeOnTheScreen();
  expect(screen.getByTestId("error-flash", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a tap outside the multiples shows the remainder", async () => {
  await renderApp("/sieve");

  await pressNumbers([3, 22]);

  expect(screen.getByText("22 = 3 × 7 + 1")).toBeOnTheScreen();
  expect(screen.getByText("22 is not a multiple of 3.")).toBeOnTheScreen();
});

test("a tap on a crossed number is not an error", async () => {
  await renderApp("/sieve");

  await pressNumbers([2, 4, 4]);

  expect(screen.getByText("4 is already crossed out.")).toBeOnTheScreen();
  expect(screen.queryByTestId("error-flash", { includeHiddenElements: true })).toBeNull();
});

test("the button that crosses the rest is disabled before five multiples", async () => {
  await renderApp("/sieve");

  await pressNumbers([2, 4, 6, 8, 10]);

  expect(screen.getByLabelText("Cross out the rest")).toBeDisabled();
});

test("after a prime's multiples, the smallest unmarked number is suggested", async () => {
  await renderApp("/sieve");

  await crossMultiplesOfTwo();

  expect(screen.getByText(/always prime: it is 3\./)).toBeOnTheScreen();
});

test("a tap is one commit that renders only the cell it crosses", async () => {
  const faceSpy = jest.spyOn(cellFaceModule, "SieveCellFace");
  const onRender = jest.fn();
  await renderApp("/", { onRender });
  await press("Sieve of Eratosthenes");
  await pressNumbers([2, 4]);
  faceSpy.mockClear();
  onRender.mockClear();

  await press("6");

  expect(faceSpy.mock.calls.map(([{ number }]) => number)).toEqual([6]);
  expect(onRender).toHaveBeenCalledTimes(1);
  faceSpy.mockRestore();
});

test("a tap that changes the home card is still one commit", async () => {
  const onRender = jest.fn();
  await renderApp("/", { onRender });
  await press("Sieve of Eratosthenes");
  onRender.mockClear();

  await press("2");

  expect(onRender).toHaveBeenCalledTimes(1);
});

test("a fast drag down a column crosses every multiple on its way", async () => {
  await renderApp("/sieve", { windowSize: PHONE });
  await press("2");

  await dragOverCells("sieve-free-drag", [
    [3, 0],
    [3, 4],
  ]);

  expect(listNumbersWithStatus("crossed out")).toEqual([4, 14, 24, 34, 44]);
});

test.each(["sieve-sideways-drag", "sieve-long-press-drag"])(
  "on a scrolling grid, %s crosses only the multiples",
  async (gestureTestId) => {
    await renderApp("/sieve", { windowSize: PHONE });
    await press("2 to 200");
    await press("3");

    await dragOverCells(gestureTestId, [
      [0, 1],
      [9, 1],
    ]);

    expect(listNumbersWithStatus("crossed out")).toEqual([12, 15, 18]);
  },
);

test("each move plays its sound", async () => {
  const collections = { settings: { language: "en", sound: true } };
  const { playSound } = await renderApp("/sieve", { collections });

  await pressNumbers([9, 2, 4, 6, 6]);

  expect(playSound.mock.calls.flat()).toEqual(["incorrect", "correct", "tap", "tap"]);
});

test("progress is saved by quarters of the composites", async () => {
  const { storage } = await renderApp("/sieve");

  await crossMultiplesOfTwo();

  expect(storage.getCollection("activityProgress")).toMatchObject([{ activity: "sieve", step: 2 }]);
});

test("leaving and reopening the activity keeps the grid", async () => {
  await renderApp("/sieve");
  await pressNumbers([2, 4]);

  await press("Back");
  await press("Sieve of Eratosthenes");

  expect(listNumbersWithStatus("crossed out")).toEqual([4]);
});

test("a relaunch resumes the grid, with its size and its active prime", async () => {
  const { storage } = await renderApp("/sieve");
  await press("2 to 200");
  await crossMultiplesOfTwo();
  await pressNumbers([3, 9]);

  await relaunchApp("/sieve", { storage });

  expect(screen.getByLabelText("Crossed out 100 of 153")).toBeOnTheScreen();
  expect(screen.getByText("Cross out the multiples of 3")).toBeOnTheScreen();
});

test("the home card shows a grid in progress from its first prime", async () => {
  await renderApp("/sieve");
  await press("2");

  await press("Back");

  expect(getHomeCard().getByText("Grid in progress")).toBeOnTheScreen();
});

test("the home card shows no progress after a change of size", async () => {
  await renderApp("/sieve");
  await crossMultiplesOfTwo();
  await press("2 to 200");
  await pressInDialog("Change grid");

  await press("Back");

  expect(getHomeCard().getByText("Not started")).toBeOnTheScreen();
});

test("the largest grid renders only the rows near the viewport", async () => {
  await renderApp("/sieve");

  await press("2 to 400");

  expect(listNumbersWithStatus("not crossed out").at(-1)).toBe(130);
});

test("scrolling the largest grid shows the highlights of its last row", async () => {
  await renderApp("/sieve");
  await press("2 to 400");
  await press("19");

  scrollGrid(1800);

  expect(listNumbersWithStatus("to cross out")).toContain(399);
});

test("a wrong tap does not flash again when its row scrolls back into view", async () => {
  await renderApp("/sieve");
  await press("2 to 400");
  await press("21");

  scrollGrid(1800);
  scrollGrid(0);

  expect(screen.queryByTestId("error-flash", { includeHiddenElements: true })).toBeNull();
});

test("an untouched grid changes size without a confirmation", async () => {
  await renderApp("/sieve");

  await press("2 to 400");

  expect(screen.getByLabelText("Crossed out 0 of 321")).toBeOnTheScreen();
});

test("cancelling a change of size keeps the grid", async () => {
  await renderApp("/sieve");
  await pressNumbers([2, 4]);

  await press("2 to 200");
  await pressInDialog("Cancel");

  expect(screen.getByLabelText("Crossed out 1 of 74")).toBeOnTheScreen();
});

test("confirming a change of size starts a new grid", async () => {
  await renderApp("/sieve");
  await pressNumbers([2, 4]);

  await press("2 to 200");
  await pressInDialog("Change grid");

  expect(screen.getByLabelText("Crossed out 0 of 153")).toBeOnTheScreen();
});

test("restarting clears the grid and the saved progress", async () => {
  const { storage } = await renderApp("/sieve");
  await crossMultiplesOfTwo();

  await press("Start again");
  await pressInDialog("Start again");

  expect(screen.getByLabelText("Crossed out 0 of 74")).toBeOnTheScreen();
  expect(storage.getCollection("activityProgress")).toEqual([]);
});

test("rotation keeps the grid", async () => {
  await renderApp("/sieve", { windowSize: PHONE });
  await pressNumbers([2, 4]);

  await resizeWindow({ width: PHONE.height, height: PHONE.width });

  expect(listNumbersWithStatus("crossed out")).toEqual([4]);
});

test("rotation keeps the confirmation of a change of size", async () => {
  await renderApp("/sieve", { windowSize: PHONE });
  await press("2");
  await press("2 to 200");

  await resizeWindow({ width: PHONE.height, height: PHONE.width });

  expect(screen.getByText("Switch to the grid from 2 to 200?")).toBeOnTheScreen();
});
