import * as fc from "fast-check";

import { parseInteger } from "../../src/domain/arithmetic/parseInteger";
import {
  formatDivision,
  formatInteger,
  formatIntegerList,
  formatPercent,
  formatPower,
  formatProduct,
} from "../../src/helpers/format";
import { createI18n } from "../../src/helpers/i18n";

test.each([
  [9232, "fr", "9\u202F232"],
  [9232, "en", "9,232"],
  [-123, "en", "−123"],
  [-123456, "en", "−123,456"],
])("%i is formatted in %s as %s", (value, language, expected) => {
  expect(formatInteger(value, language)).toBe(expected);
});

test("a bigint keeps every digit", () => {
  expect(formatInteger(999999830000006741n, "en")).toBe("999,999,830,000,006,741");
});

test("a formatted integer parses back to its value", () => {
  const range = { min: -1e9, max: 1e9 };
  fc.assert(
    fc.property(fc.integer(range), fc.constantFrom("fr", "en"), (n, language) => {
      expect(parseInteger(formatInteger(n, language), { ...range, language }).value).toBe(n);
    }),
  );
});

test("a French list is separated by semicolons", () => {
  expect(formatIntegerList([1, 7], "fr")).toBe("1\u00A0; 7");
});

test("an exponent of 1 is omitted", () => {
  expect([1, 29].map((exponent) => formatPower(2, exponent, "fr"))).toEqual(["2", "2²⁹"]);
});

test("a negative factor is bracketed", () => {
  expect(formatProduct([240, -9], "fr")).toBe("240 × (−9)");
});

test("a division is written as an equality", () => {
  const division = { dividend: 47, divisor: 5, quotient: 9, remainder: 2 };

  expect(formatDivision(division, "fr")).toBe("47 = 5 × 9 + 2");
});

test("a French percentage has a no-break space", () => {
  expect(formatPercent(0.844, "fr")).toBe("84\u00A0%");
});

test("0 is singular in French", () => {
  expect(createI18n("fr").t("score.stars", { count: 0 })).toBe("0 étoile sur 3");
});
