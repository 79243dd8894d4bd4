import { analyzeDivisors } from "../../../domain/arithmetic/divisors";
import { analyzeIntegerPair } from "../../../domain/arithmetic/integerPair";
import { analyzePrimality } from "../../../domain/arithmetic/primality";
import { describeDivisibilityRules, describeDivisorPairs } from "./divisorLines";
import { describeFactorTree, describeRepeatedDivision } from "./factorizationLines";
import {
  describeBackSubstitution,
  describeEuclidAlgorithm,
  describePrimeFactorComparison,
} from "./integerPairLines";
import { describeTrialDivisions } from "./primalityLines";

/**
 * The worked methods, by tool id and method id. Each takes the tool's inputs and the result of
 * `useStepFormat`, and returns `{ question, lines, conclusion, diagram }`: `lines` are the props of
 * StepLine, `conclusion` is `{ expressions, sentence }`, and StepDiagram draws `diagram`, if any.
 */
export const TOOL_METHODS = {
  divisors: {
    pairs: ({ n }, format) => describeDivisorPairs(analyzeDivisors(n), format),
    rules: ({ n }, format) => describeDivisibilityRules(n, format),
  },
  primes: {
    trialDivision: ({ n }, format) => describeTrialDivisions(analyzePrimality(n), format),
  },
  factorization: {
    division: ({ n }, format) => describeRepeatedDivision(n, format),
    tree: ({ n }, format) => describeFactorTree(n, format),
  },
  "two-integers": {
    euclid: ({ a, b }, format) => describeEuclidAlgorithm(analyzeIntegerPair(a, b), format),
    bezout: ({ a, b }, format) => describeBackSubstitution(analyzeIntegerPair(a, b), format),
    primeFactors: ({ a, b }, format) =>
      describePrimeFactorComparison(analyzeIntegerPair(a, b), format),
  },
};
