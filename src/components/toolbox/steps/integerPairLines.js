// Each function takes the result of `analyzeIntegerPair` as `analysis`.
import { formatDivisionStep, joinEqualExpressions } from "./lineFormat";

/** Returns the sentence that reads the GCD from Euclid's divisions. */
export function explainEuclidEnd({ a, b, euclidSteps }, { t }) {
  return euclidSteps.length === 1 ? t("euclid.exact", { a, b }) : t("euclid.lastRemainder");
}

export function describeEuclidAlgorithm(analysis, format) {
  const { t, formatInteger } = format;
  const { a, b, gcd, isCoprime, euclidSteps } = analysis;

  function explainDivision({ quotient, remainder }) {
    if (remainder === 0) return explainEuclidEnd(analysis, format);
    return quotient === 0 ? t("euclid.swap", { a, b }) : undefined;
  }

  return {
    question: t("euclid.question", { a, b }),
    lines: euclidSteps.map((division) => ({
      equality: formatDivisionStep(division, format),
      note: explainDivision(division),
    })),
    conclusion: {
      expressions: [`${t("gcdOf", { a, b })} = ${formatInteger(gcd)}`],
      sentence: t(isCoprime ? "coprime" : "notCoprime", { a, b }),
    },
  };
}

/** Formats dividend × u + divisor × v. */
export function formatCombination({ dividend, divisor, u, v }, { formatProduct }) {
  return `${formatProduct([dividend, u])} + ${formatProduct([divisor, v])}`;
}

/** Returns every line of the back-substitution; the last one is Bézout's identity. */
export function listBackSubstitutionLines({ a, b, gcd, u, v, bezoutSteps }, format) {
  const { t, formatInteger, formatProduct } = format;
  const createLine = (expression, note) => ({
    equality: `${formatInteger(gcd)} = ${expression}`,
    note,
  });

  if (bezoutSteps.length === 0) {
    const combination = formatCombination({ dividend: a, divisor: b, u, v }, format);
    return [{ note: t("bezout.exact", { a, b }) }, createLine(combination)];
  }

  return bezoutSteps.flatMap((step, index) => {
    const difference = `${formatInteger(step.dividend)} − ${formatProduct([step.divisor, step.quotient])}`;
    const combination = formatCombination(step, format);
    if (index === 0)
      return [
        createLine(difference, t("bezout.isolate")),
        createLine(combination, t("bezout.rewrite")),
      ];

    const previousStep = bezoutSteps[index - 1];
    const keptTerm = formatProduct([previousStep.dividend, previousStep.u]);
    const substitutedTerm = `(${difference}) × ${formatProduct([previousStep.v])}`;
    return [
      createLine(`${keptTerm} + ${substitutedTerm}`, t("bezout.substitute", step)),
      createLine(combination, t("bezout.collect")),
    ];
  });
}

export function describeBackSubstitution(analysis, format) {
  const { a, b, gcd, u, v } = analysis;
  const lines = listBackSubstitutionLines(analysis, format);

  return {
    question: format.t("bezout.question", { a, b, gcd }),
    lines: lines.slice(0, -1),
    conclusion: {
      expressions: [lines.at(-1).equality],
      sentence: format.t("bezout.conclusion", { u, v }),
    },
  };
}

/** Returns the lines that read the GCD, then the LCM, from the prime factors. */
export function listPrimeFactorResultLines({ a, b, gcd, lcm, primeFactors }, format) {
  const { t, formatInteger, formatFactorization } = format;
  const formatResult = (nameKey, factorization, value) =>
    joinEqualExpressions([
      t(nameKey, { a, b }),
      formatFactorization(factorization),
      formatInteger(value),
    ]);

  return [
    {
      equality: formatResult("gcdOf", primeFactors.common, gcd),
      note: t(gcd === 1 ? "primeFactors.noCommonFactor" : "primeFactors.gcdRule"),
    },
    { equality: formatResult("lcmOf", primeFactors.union, lcm), note: t("primeFactors.lcmRule") },
  ];
}

export function describePrimeFactorComparison(analysis, format) {
  const { t, formatInteger, formatFactorization } = format;
  const { a, b, primeFactors } = analysis;
  const resultLines = listPrimeFactorResultLines(analysis, format);

  function describeInteger(n, factorization) {
    if (n === 1) return { note: t("noPrimeFactors") };
    if (factorization[0].prime === n) return { note: t("prime", { n }) };
    return { equality: `${formatInteger(n)} = ${formatFactorization(factorization)}` };
  }

  return {
    question: t("primeFactors.question", { a, b }),
    lines: [
      describeInteger(a, primeFactors.ofA),
      describeInteger(b, primeFactors.ofB),
      ...resultLines.map(({ note }) => ({ note })),
    ],
    conclusion: { expressions: resultLines.map(({ equality }) => equality) },
    diagram: { kind: "venn", a, b, primeFactors, gcdLineIndex: 2, lcmLineIndex: 3 },
  };
}
