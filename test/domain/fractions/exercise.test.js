import { listPrimeFactors } from "../../../src/domain/arithmetic/factorization";
import {
  LESSON_FRACTIONS,
  createExercise,
  updateExercise,
} from "../../../src/domain/fractions/exercise";
import { listFactorDivisions } from "../../../src/domain/fractions/factorList";
import { ACTIVITY_STEP_COUNTS } from "../../../src/domain/records/activityProgress";

const INCREMENT = { type: "exponentIncremented" };
const REMOVE = { type: "factorRemoved" };
const SUBMIT = { type: "factorizationSubmitted" };
const appendFactors = (bases) => bases.map((base) => ({ type: "factorAppended", base }));
const pressFactor = (term, index) => ({ type: "factorPressed", term, index });

/** Applies `actions` to a new exercise on 18 over 30. */
function runActions(actions) {
  return actions.reduce(updateExercise, createExercise(LESSON_FRACTIONS[0]));
}

/** Applies `actions` once both terms are factorised, as 2 × 3 × 3 over 2 × 3 × 5. */
function runCancellation(actions) {
  return runActions([
    ...appendFactors([2, 3, 3]),
    SUBMIT,
    ...appendFactors([2, 3, 5]),
    SUBMIT,
    ...actions,
  ]);
}

test("the lesson has one fraction per progress step", () => {
  expect(LESSON_FRACTIONS).toHaveLength(ACTIVITY_STEP_COUNTS.irreducibles);
});

test.each(LESSON_FRACTIONS)(
  "$numerator over $denominator can be entered without powers",
  (fraction) => {
    const actions = Object.values(fraction).flatMap((n) => [
      ...appendFactors(listPrimeFactors(n)),
      SUBMIT,
    ]);

    expect(actions.reduce(updateExercise, createExercise(fraction)).phase).toBe("cancellation");
  },
);

describe("factorisation", () => {
  test("removing undoes one exponent increment", () => {
    const { factors } = runActions([...appendFactors([3]), INCREMENT, REMOVE]);

    expect(factors.numerator).toEqual([{ base: 3, exponent: 1 }]);
  });

  test("a list has at most 6 factors", () => {
    expect(runActions(appendFactors(Array(10).fill(2))).factors.numerator).toHaveLength(6);
  });

  test("an exponent is at most 9", () => {
    const { factors } = runActions([...appendFactors([2]), ...Array(20).fill(INCREMENT)]);

    expect(factors.numerator).toEqual([{ base: 2, exponent: 9 }]);
  });

  test("an accepted power is written out, in the pupil's order", () => {
    const { factors } = runActions([
      ...appendFactors([3]),
      INCREMENT,
      ...appendFactors([2]),
      SUBMIT,
    ]);

    expect(factors.numerator.map(({ base }) => base)).toEqual([3, 3, 2]);
  });

  test("an empty list cannot be submitted", () => {
    expect(runActions([SUBMIT])).toEqual(runActions([]));
  });

  test("the divisions stop at the first remainder", () => {
    const factors = [2, 5, 3].map((base) => ({ base, exponent: 1 }));

    expect(listFactorDivisions(18, factors).map(({ remainder }) => remainder)).toEqual([0, 4]);
  });
});

describe("cancellation", () => {
  test("a pair can start in the denominator", () => {
    const { factors } = runCancellation([
      pressFactor("denominator", 1),
      pressFactor("numerator", 2),
    ]);

    expect(factors.numerator[2].isCancelled).toBe(true);
    expect(factors.denominator[1].isCancelled).toBe(true);
  });

  test("a second press deselects a factor", () => {
    const exercise = runCancellation([pressFactor("numerator", 0), pressFactor("numerator", 0)]);

    expect(exercise.selection).toBeNull();
  });

  test("a factor whose partner is already cancelled is unpaired", () => {
    const { feedback } = runCancellation([
      pressFactor("numerator", 1),
      pressFactor("denominator", 1),
      pressFactor("numerator", 2),
    ]);

    expect(feedback).toEqual({ code: "unpairedFactor", prime: 3, term: "numerator" });
  });

  test("an action of another phase is ignored", () => {
    expect(runCancellation([SUBMIT])).toEqual(runCancellation([]));
  });
});
