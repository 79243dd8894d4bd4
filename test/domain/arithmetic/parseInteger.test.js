import * as fc from "fast-check";

import { parseInteger } from "../../../src/domain/arithmetic/parseInteger";
import { formatInteger } from "../../../src/helpers/format";

const RANGE = { min: 1, max: 1e9 };

test.each(["", "  "])("%j is empty", (text) => {
  expect(parseInteger(text, RANGE)).toEqual({ status: "empty", value: null });
});

test.each([
  [" 36 ", 36],
  ["0036", 36],
  ["1 000", 1000],
  ["1\u202F000\u00A0000", 1e6],
  ["1", 1],
  ["1000000000", 1e9],
])("%j is %i", (text, value) => {
  expect(parseInteger(text, RANGE)).toEqual({ status: "valid", value });
});

test.each([
  "0",
  "1000000001",
  "-5",
  "3.5",
  "1e3",
  "0x10",
  "+4",
  "12 34",
  "1,5",
  "0,500",
  "abc",
  "9".repeat(400),
])("%j is invalid", (text) => {
  expect(parseInteger(text, { ...RANGE, language: "en" })).toEqual({
    status: "invalid",
    value: null,
  });
});

test.each([
  ["en", 1000],
  ["fr", null],
])('in %s, "1,000" has the value %s', (language, expected) => {
  expect(parseInteger("1,000", { ...RANGE, language }).value).toBe(expected);
});

test.each([
  ["-5", -5],
  ["−5", -5],
  ["-0", 0],
])("%j is %i in a range that includes it", (text, expected) => {
  expect(parseInteger(text, { min: -9, max: 9 }).value).toBe(expected);
});

test("a formatted integer parses back to itself", () => {
  fc.assert(
    fc.property(
      fc.integer(RANGE),
      fc.constantFrom("fr", "en"),
      (n, language) => parseInteger(formatInteger(n, language), { ...RANGE, language }).value === n,
    ),
  );
});
