import * as fc from "fast-check";

import { formatSeed, parseSeed } from "../../src/domain/seed";

test.each([
  ["0427", 427],
  ["0000", 0],
  [" 12 34 ", 1234],
])("%j is the class code %i", (text, value) => {
  expect(parseSeed(text)).toEqual({ status: "valid", value });
});

test.each(["427", "12345", "12a4", "-123", "1.23"])("%j is not a class code", (text) => {
  expect(parseSeed(text)).toEqual({ status: "invalid", value: null });
});

test("blank text is empty, not invalid", () => {
  expect(parseSeed(" ")).toEqual({ status: "empty", value: null });
});

test("parseSeed inverts formatSeed", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9999 }), (seed) => {
      expect(parseSeed(formatSeed(seed)).value).toBe(seed);
    }),
  );
});
