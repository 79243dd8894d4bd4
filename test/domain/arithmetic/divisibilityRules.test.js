import * as fc from "fast-check";

import {
  RULE_DIVISORS,
  applyDivisibilityRule,
} from "../../../src/domain/arithmetic/divisibilityRules";

test.each([
  [2, "lastDigit", 6],
  [3, "digitSum", 14],
  [4, "lastTwoDigits", 16],
  [5, "lastDigit", 6],
  [9, "digitSum", 14],
  [10, "lastDigit", 6],
])("the rule of %i examines the %s of 716", (divisor, kind, testedValue) => {
  expect(applyDivisibilityRule(716, divisor)).toMatchObject({ kind, testedValue });
});

test.each(RULE_DIVISORS)("the rule of %i agrees with division", (divisor) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      (n) => applyDivisibilityRule(n, divisor).isDivisible === (n % divisor === 0),
    ),
  );
});
