const RULE_KINDS = {
  2: "lastDigit",
  3: "digitSum",
  4: "lastTwoDigits",
  5: "lastDigit",
  9: "digitSum",
  10: "lastDigit",
};

export const RULE_DIVISORS = Object.keys(RULE_KINDS).map(Number);

/**
 * Applies the divisibility rule of `divisor`, one of `RULE_DIVISORS`, to `n`.
 * `testedValue` is the number that the rule examines: the last digit, the last two digits or the
 * digit sum, according to `kind`.
 */
export function applyDivisibilityRule(n, divisor) {
  const kind = RULE_KINDS[divisor];
  const digits = [...String(n)].map(Number);
  const testedValue = {
    lastDigit: n % 10,
    lastTwoDigits: n % 100,
    digitSum: digits.reduce((sum, digit) => sum + digit, 0),
  }[kind];
  return { divisor, kind, digits, testedValue, isDivisible: testedValue % divisor === 0 };
}
