import { parseToolInputs } from "../../../src/domain/arithmetic/toolInputs";

test("valid parameters give the tool's inputs", () => {
  expect(parseToolInputs("two-integers", { a: "240", b: "46", n: "3" })).toEqual({ a: 240, b: 46 });
});

test.each([
  ["an unknown tool", "constructor", { n: "36" }],
  ["a missing parameter", "two-integers", { a: "240" }],
  ["a repeated parameter", "divisors", { n: ["1", "000"] }],
  ["a value outside the tool's range", "primes", { n: "1" }],
])("%s gives null", (_description, toolId, parameters) => {
  expect(parseToolInputs(toolId, parameters)).toBeNull();
});
