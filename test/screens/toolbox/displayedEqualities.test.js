import { fireEvent, screen } from "@testing-library/react-native";
import * as fc from "fast-check";

import { analyzeDivisors } from "../../../src/domain/arithmetic/divisors";
import { listPrimeFactors } from "../../../src/domain/arithmetic/factorization";
import { computeExtendedGcd, computeLcm } from "../../../src/domain/arithmetic/gcd";
import { isPrime } from "../../../src/domain/arithmetic/primes";
import { isTrueStatement } from "../../support/isTrueStatement";
import { press, renderApp } from "../../support/renderApp";
import { calculate, enterInputs, getTextContent, listEqualities } from "../../support/toolbox";

const RUN_COUNT = 16;

const anyInteger = (min) => fc.oneof(fc.integer({ min, max: 500 }), fc.integer({ min, max: 1e9 }));
const SINGLE_INPUTS = {
  arbitrary: fc.record({ n: anyInteger(2) }),
  examples: [2, 2 ** 29, 735134400, 223092870, 999999937].map((n) => [{ n }]),
};
const PAIR_INPUTS = {
  arbitrary: fc.record({ a: anyInteger(1), b: anyInteger(1) }),
  examples: [
    [46, 240],
    [12, 12],
    [36, 12],
    [12, 36],
    [1, 1],
    [1, 9],
    [701408733, 433494437],
    [999999937, 999999893],
  ].map(([a, b]) => [{ a, b }]),
};

/** Opens the tool once, then runs `checkInputs` on the edge cases and on random inputs. */
async function assertForAllInputs(toolId, checkInputs) {
  const { arbitrary, examples } = toolId === "two-integers" ? PAIR_INPUTS : SINGLE_INPUTS;
  await renderApp(`/toolbox/${toolId}`);
  await fc.assert(fc.asyncProperty(arbitrary, checkInputs), { numRuns: RUN_COUNT, examples });
}

function listFalseStatements() {
  return listEqualities().filter((text) => /[=>]/.test(text) && !isTrueStatement(text));
}

/** Reveals the whole of `method` on the projector, and returns what it displayed. */
async function projectMethod(inputs, method) {
  await enterInputs(inputs);
  await press("Step by step");
  if (method) await press(method);
  const board = screen.getByTestId("step-board");
  const lineCount = Number(
    getTextContent(screen.getByText(/^Line 0 of/))
      .split(" ")
      .at(-1),
  );
  for (let index = 0; index < lineCount; index += 1) fireEvent.press(board);

  const conclusion = getTextContent(screen.getByTestId("conclusion")).replace(/,(?=\d)/g, "");
  const falseStatements = listFalseStatements();
  await press("Close");
  return { conclusion, falseStatements };
}

test.each([
  ["7×7=49>36", true],
  ["GCD(12,18)=2×3=6", true],
  ["2=240×(−9)+46×47", true],
  ["536870912=2²⁹", true],
  ["6×6=36>36", false],
  ["LCM(999999937,999999893)=999999830000006800", false],
])("the reference evaluator reads %s as %s", (statement, expected) => {
  expect(isTrueStatement(statement)).toBe(expected);
});

test.each(["divisors", "primes", "factorization", "two-integers"])(
  "every equality that the %s tool displays is true",
  (toolId) =>
    assertForAllInputs(toolId, async (inputs) => {
      await calculate(inputs);
      screen.queryAllByLabelText(/more lines$/).forEach((button) => fireEvent.press(button));

      expect(listFalseStatements()).toEqual([]);
    }),
);

const formatFactor = (n) => (n < 0 ? `(−${-n})` : String(n));
const formatPrimeFactors = ({ n }) =>
  isPrime(n) ? `${n} is prime` : `${n} = ${listPrimeFactors(n).join(" × ")}`;

function formatBezoutIdentity({ a, b }) {
  const { gcd, u, v } = computeExtendedGcd(a, b);
  return `${gcd} = ${a} × ${formatFactor(u)} + ${b} × ${formatFactor(v)}`;
}

test.each([
  ["divisors", "Pairs", ({ n }) => `Their sum is ${analyzeDivisors(n).sum}.`],
  ["primes", "", ({ n }) => `${n} is ${isPrime(n) ? "prime" : "not prime"}`],
  ["factorization", "Division", formatPrimeFactors],
  ["factorization", "Tree", formatPrimeFactors],
  ["two-integers", "Euclid", ({ a, b }) => `GCD(${a}, ${b}) = ${computeExtendedGcd(a, b).gcd}`],
  ["two-integers", "Bézout", formatBezoutIdentity],
  ["two-integers", "Factors", ({ a, b }) => `= ${computeLcm(a, b)}`],
])(
  "the projector goes through true equalities to the result: %s %s",
  (toolId, method, formatResult) =>
    assertForAllInputs(toolId, async (inputs) => {
      expect(await projectMethod(inputs, method)).toEqual({
        falseStatements: [],
        conclusion: expect.stringContaining(formatResult(inputs)),
      });
    }),
);
