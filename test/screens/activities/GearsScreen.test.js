import { screen, within } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { solveExercise } from "../../../src/domain/gears/solution";
import { pressAfterDelay } from "../../support/playGames";
import {
  PHONE,
  advanceTime,
  enterText,
  press,
  pressInDialog,
  relaunchApp,
  renderApp,
  resizeWindow,
} from "../../support/renderApp";

const HIDDEN = { includeHiddenElements: true };
const FIRST_ROTATION_TIMEOUT_MS = 4000;

function renderAfterStep(step) {
  const updatedAt = "2027-01-11T08:00:00.000Z";
  const record = { id: "gears", activity: "gears", step, completed: step === 3, updatedAt };
  return renderApp("/gears", { collections: { activityProgress: [record] } });
}

async function startRotation(rotationCounts) {
  for (const [index, count] of rotationCounts.entries()) {
    await enterText(`Turns of wheel ${"ABC"[index]}`, String(count));
  }
  await pressAfterDelay("Turn the wheels");
}

async function submitAnswer(rotationCounts) {
  await startRotation(rotationCounts);
  await pressAfterDelay("Skip the animation");
}

function getToothCounts() {
  const label = screen.getByLabelText(/^Gears\. Number of teeth/).props["aria-label"];
  return label.match(/\d+/g).map(Number);
}

async function solveCurrentExercise() {
  await submitAnswer(solveExercise(getToothCounts()).rotationCounts);
  await pressAfterDelay("Continue");
}

async function startChallengeWithSeed(seed) {
  await press("Enter a class code");
  await enterText("Class code", seed);
  await pressInDialog("Use this code");
  await pressAfterDelay("Start");
}

/** Returns the drawn rotation of each gear, in signed rotations. */
function getGearRotations() {
  return screen
    .getAllByTestId("gear")
    .map((gear) => parseFloat(getAnimatedStyle(gear).transform[0].rotate) / (2 * Math.PI));
}

test.each([
  ["tablet", undefined],
  ["phone", PHONE],
])("the activity is played to its end on a %s, with wrong answers", async (_, windowSize) => {
  await renderApp("/gears", { windowSize });

  await submitAnswer([2, 3]);
  await pressAfterDelay("Retry");
  await solveCurrentExercise();
  await solveCurrentExercise();
  await submitAnswer([12, 8, 6]);
  await pressAfterDelay("Retry");
  await solveCurrentExercise();
  await pressAfterDelay("Start");
  await submitAnswer([1, 1, 1]);
  await pressAfterDelay("Retry");
  await solveCurrentExercise();

  expect(screen.getByText("Challenge complete!")).toBeOnTheScreen();
});

describe("the question", () => {
  test("opens with the goal, in French", async () => {
    await renderApp("/gears", { language: "fr", windowSize: PHONE });

    expect(screen.getByRole("heading", { name: /pour la première fois/ })).toBeOnTheScreen();
    expect(screen.getAllByText("Prévois quand les roues reviennent au départ.")).toHaveLength(1);
  });

  test("hides the common multiple until an answer is given", async () => {
    await renderApp("/gears");

    expect(screen.queryByText("36")).toBeNull();
  });

  test("is answered with the keypad", async () => {
    await renderApp("/gears");

    await press("3");

    expect(screen.getByLabelText("Turns of wheel A")).toHaveDisplayValue("3");
  });

  test("cannot be submitted with a count out of range", async () => {
    await renderApp("/gears");

    await enterText("Turns of wheel A", "0");
    await enterText("Turns of wheel B", "2");

    expect(screen.getByText("Enter a whole number between 1 and 999.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Turn the wheels")).toBeDisabled();
  });
});

describe("the rotation", () => {
  test("turns the gears by the pupil's answer, with the first gear driving", async () => {
    await renderApp("/gears");

    await startRotation([2, 5]);
    await advanceTime(FIRST_ROTATION_TIMEOUT_MS);

    expect(getGearRotations()).toEqual([expect.closeTo(2), expect.closeTo(-4 / 3)]);
  });

  test("advances the gears and their counters without a React render", async () => {
    const onRender = jest.fn();
    await renderApp("/gears", { onRender });
    await startRotation([3, 2]);
    onRender.mockClear();

    await advanceTime(2200);

    const [counter] = screen.getAllByTestId("live-rotation-count", HIDDEN);
    expect(counter).toHaveAnimatedProps({ text: "2 turns" });
    expect(Math.floor(getGearRotations()[0])).toBe(2);
    expect(onRender).not.toHaveBeenCalled();
  });

  test("is followed by the feedback", async () => {
    await renderApp("/gears");
    await startRotation([3, 2]);
    expect(screen.queryByText("Well done!")).toBeNull();

    await advanceTime(FIRST_ROTATION_TIMEOUT_MS);

    expect(screen.getByText("Well done!")).toBeOnTheScreen();
  });

  test("jumps to its end when skipped", async () => {
    await renderApp("/gears");

    await submitAnswer([3, 2]);
    await advanceTime(50);

    expect(getGearRotations()).toEqual([expect.closeTo(3), expect.closeTo(-2)]);
  });

  test("plays the verdict's sound once when skipped", async () => {
    const settings = { language: "en", sound: true };
    const { playSound } = await renderApp("/gears", { collections: { settings } });

    await submitAnswer([2, 3]);
    await advanceTime(FIRST_ROTATION_TIMEOUT_MS);

    expect(playSound.mock.calls).toEqual([["incorrect"]]);
  });

  test("restarts from zero on Replay", async () => {
    await renderApp("/gears");
    await submitAnswer([3, 2]);

    await press("Replay");
    await advanceTime(500);

    expect(Math.floor(getGearRotations()[0])).toBe(0);
  });

  test("continues after a change of window size", async () => {
    await renderApp("/gears");
    await startRotation([3, 2]);

    await resizeWindow(PHONE);
    await advanceTime(FIRST_ROTATION_TIMEOUT_MS);

    expect(screen.getByText("Well done!")).toBeOnTheScreen();
  });

  test("is omitted under reduced motion, with the Lottie animation", async () => {
    await renderApp("/gears", { isMotionReduced: true });

    await startRotation([3, 2]);

    expect(screen.getByText("Well done!")).toBeOnTheScreen();
    expect(screen.queryByTestId("correct-animation", HIDDEN)).toBeNull();
  });
});

describe("the feedback", () => {
  test.each([
    [[3, 2], "36 is the lowest common multiple of 12 and 18."],
    [[18, 12], /back after 216 teeth, but they were already back after 36/],
    [[2, 3], /the smaller the wheel, the more turns it makes/],
    [[3, 5], /in 36 teeth wheel B makes 2 turns, not 5/],
    [[2, 1], /24 is not a multiple of 18/],
  ])("explains the answer %j", async (answer, expectedMessage) => {
    await renderApp("/gears");

    await submitAnswer(answer);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("shows the actual and the entered count on a counter", async () => {
    await renderApp("/gears");

    await submitAnswer([2, 5]);

    expect(screen.getByTestId("counter-B")).toHaveTextContent(/1 turn\+ 6 teeth.*You said: 5/);
  });

  test("lists the multiples up to the LCM", async () => {
    await renderApp("/gears");

    await submitAnswer([2, 5]);

    expect(screen.getByLabelText("Wheel A: 12, 24, 36")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wheel B: 18, 36")).toBeOnTheScreen();
  });

  test.each([
    [[3, 2], "correct-animation"],
    [[6, 4], "incorrect-animation"],
  ])("to %j plays %s", async (answer, expectedTestId) => {
    await renderApp("/gears");

    await submitAnswer(answer);

    expect(screen.getByTestId(expectedTestId, HIDDEN)).toBeOnTheScreen();
  });
});

describe("a double tap", () => {
  test("on Turn the wheels does not skip the rotation", async () => {
    await renderApp("/gears");
    await startRotation([3, 2]);

    await press("Skip the animation");

    expect(screen.queryByText("Well done!")).toBeNull();
  });

  test("on Skip does not dismiss the feedback", async () => {
    await renderApp("/gears");
    await submitAnswer([2, 3]);

    await press("Retry");

    expect(screen.getByText("You swapped the wheels")).toBeOnTheScreen();
  });

  test("on Continue does not start the challenge before its class code", async () => {
    await renderAfterStep(1);
    await solveCurrentExercise();

    await press("Start");

    expect(screen.getByLabelText("Enter a class code")).toBeOnTheScreen();
  });

  test("on Continue does not dismiss the summary", async () => {
    await renderAfterStep(2);
    await pressAfterDelay("Start");
    await solveCurrentExercise();

    await press("Play again");

    expect(screen.getByText("Challenge complete!")).toBeOnTheScreen();
  });
});

describe("progress", () => {
  test("is not advanced by a step solved ahead of the others", async () => {
    const { storage } = await renderAfterStep(1);
    await press("3 · Challenge");
    await pressAfterDelay("Start");

    await solveCurrentExercise();

    expect(storage.getCollection("activityProgress")).toMatchObject([{ step: 1 }]);
  });

  test("needs both exercises of step 1", async () => {
    const { storage } = await renderAfterStep(0);

    await solveCurrentExercise();

    expect(storage.getCollection("activityProgress")).toMatchObject([{ step: 0 }]);
  });

  test("is saved even if the app closes during the rotation", async () => {
    const { storage } = await renderAfterStep(1);
    await startRotation([6, 4, 3]);

    await relaunchApp("/gears", { storage });

    expect(screen.getByRole("radio", { name: "3 · Challenge" })).toBeChecked();
  });

  test("reopens a completed activity on its summary", async () => {
    await renderAfterStep(3);

    expect(screen.getByText("Challenge complete!")).toBeOnTheScreen();
  });

  test("is erased by Restart", async () => {
    const { storage } = await renderAfterStep(3);

    await press("Start again");
    await pressInDialog("Start again");

    expect(getToothCounts()).toEqual([12, 18]);
    expect(storage.getCollection("activityProgress")).toEqual([]);
  });

  test("clears an answer to the first exercise on Restart", async () => {
    await renderApp("/gears");
    await submitAnswer([2, 3]);

    await press("Start again");
    await pressInDialog("Start again");

    expect(screen.getByLabelText("Turns of wheel A")).toHaveDisplayValue("");
  });

  test("appears on the Activities root", async () => {
    await renderAfterStep(1);
    await solveCurrentExercise();

    await press("Back");

    expect(within(screen.getByLabelText("Gears")).getByText("Step 3 of 3")).toBeOnTheScreen();
  });
});

describe("the class code", () => {
  test("seeds the challenge, which needs no earlier step", async () => {
    await renderApp("/gears");
    await press("3 · Challenge");

    await startChallengeWithSeed("0042");

    expect(getToothCounts()).toEqual([12, 26, 39]);
  });

  test("is shown on the end screen", async () => {
    await renderAfterStep(2);
    await startChallengeWithSeed("0042");

    await solveCurrentExercise();

    expect(screen.getByText("Class code: 0042")).toBeOnTheScreen();
  });
});
