import * as fc from "fast-check";

import { evaluateAnswer, solveExercise } from "../../../src/domain/gears/solution";

test("each gear makes lcm / toothCount rotations", () => {
  expect(solveExercise([12, 18, 24])).toEqual({ lcm: 72, rotationCounts: [6, 4, 3] });
});

test("the solution is the first time that every marker is back", () => {
  const trainArbitrary = fc.array(fc.integer({ min: 8, max: 60 }), { minLength: 2, maxLength: 3 });

  fc.assert(
    fc.property(trainArbitrary, (toothCounts) => {
      let expectedLcm = toothCounts[0];
      while (toothCounts.some((count) => expectedLcm % count !== 0)) expectedLcm += toothCounts[0];
      return solveExercise(toothCounts).lcm === expectedLcm;
    }),
  );
});

test.each([
  [[12, 18], [3, 2], "correct"],
  [[12, 18], [6, 4], "nonMinimalMultiple"],
  [[12, 18], [18, 12], "nonMinimalMultiple"],
  [[12, 18], [2, 3], "rotationCountSwap"],
  [[12, 18], [12, 18], "rotationCountSwap"],
  [[20, 8], [5, 2], "rotationCountSwap"],
  [[12, 18], [3, 3], "rotationCountMismatch"],
  [[12, 18], [2, 2], "markerMisaligned"],
  [[12, 18, 24], [6, 3, 4], "rotationCountSwap"],
  [[12, 18, 24], [3, 2, 1], "markerMisaligned"],
])("tooth counts %j with rotation counts %j give %s", (toothCounts, answer, expectedVerdict) => {
  expect(evaluateAnswer(toothCounts, answer).verdict).toBe(expectedVerdict);
});

test("the first gear drives when the rotation counts disagree", () => {
  expect(evaluateAnswer([12, 18], [2, 5]).outcomes).toMatchObject([
    { enteredRotationCount: 2, division: { quotient: 2, remainder: 0 }, isAsEntered: true },
    { enteredRotationCount: 5, division: { quotient: 1, remainder: 6 }, isAsEntered: false },
  ]);
});
