import * as fc from "fast-check";

import {
  advanceDrill,
  answerFraction,
  createDrill,
  generateDrillFractions,
} from "../../../src/domain/fractions/drill";
import { computeFractionGcd, reduceFraction } from "../../../src/domain/fractions/reducedFraction";
import { countCorrectAnswers } from "../../../src/domain/games/answers";

function assertForEverySeed(assertFractions) {
  fc.assert(fc.property(fc.nat(), (seed) => assertFractions(generateDrillFractions(seed))));
}

test("a drill has 10 fractions of distinct values", () => {
  assertForEverySeed((fractions) => {
    const values = fractions.map(({ numerator, denominator }) => numerator / denominator);
    expect(new Set(values).size).toBe(10);
  });
});

test("every term is from 2 to 999", () => {
  assertForEverySeed((fractions) => {
    expect(fractions.flatMap(Object.values).filter((n) => n < 2 || n > 999)).toEqual([]);
  });
});

test("exactly one fraction is already irreducible", () => {
  assertForEverySeed((fractions) => {
    expect(fractions.filter((fraction) => computeFractionGcd(fraction) === 1)).toHaveLength(1);
  });
});

test("the GCD of the reducible fractions rises", () => {
  assertForEverySeed((fractions) => {
    const gcds = fractions.map(computeFractionGcd).filter((gcd) => gcd > 1);
    expect(gcds).toEqual([...new Set(gcds)].sort((a, b) => a - b));
  });
});

test("a drill accepts its own solutions", () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      let drill = createDrill(seed);
      for (const fraction of drill.fractions) {
        drill = advanceDrill(answerFraction(drill, reduceFraction(fraction)));
      }
      expect(countCorrectAnswers(drill.results)).toBe(10);
    }),
  );
});

test("a class code gives the same fractions in every version", () => {
  expect(
    generateDrillFractions(2027)
      .map((fraction) => Object.values(fraction).join("/"))
      .join(" "),
  ).toBe("3/12 5/35 49/21 22/49 18/81 75/135 220/200 44/242 429/198 945/882");
});

test("a second answer to the same fraction is not scored", () => {
  const drill = answerFraction(createDrill(1), { numerator: 99, denominator: 1 });

  expect(answerFraction(drill, reduceFraction(drill.fractions[0]))).toBe(drill);
});

test("an unanswered fraction cannot be skipped", () => {
  expect(advanceDrill(createDrill(1)).index).toBe(0);
});
