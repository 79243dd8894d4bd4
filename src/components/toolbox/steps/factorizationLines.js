import {
  buildFactorTree,
  expandFactorization,
  factorizeInteger,
  hasLongFactorization,
  listDivisionSteps,
  listTreeSplits,
} from "../../../domain/arithmetic/factorization";
import { getPrimeTone } from "../../../helpers/theme";
import { highlight, joinEqualExpressions } from "./lineFormat";

function describeConclusion(n, { t, formatInteger, formatProduct, formatFactorization }) {
  if (n === 1) return { expressions: [], sentence: t("noPrimeFactors") };

  const factorization = factorizeInteger(n);
  const primeFactors = expandFactorization(factorization);
  if (primeFactors.length === 1) return { expressions: [], sentence: t("prime", { n }) };

  const forms = [formatInteger(n), formatProduct(primeFactors), formatFactorization(factorization)];
  return { expressions: [joinEqualExpressions(forms)] };
}

function describeFactorization(n, lines, format) {
  return {
    question: format.t("division.question", { n }),
    lines: lines.length > 0 ? lines : [{ note: format.t("division.noSplit", { n }) }],
    conclusion: describeConclusion(n, format),
  };
}

export function describeRepeatedDivision(n, format) {
  const { formatInteger } = format;
  const lines = listDivisionSteps(n).map(({ dividend, prime, quotient }) => ({
    equality: `${formatInteger(dividend)} ÷ ${highlight(formatInteger(prime))} = ${formatInteger(quotient)}`,
    tones: [getPrimeTone(prime)],
  }));
  return describeFactorization(n, lines, format);
}

/** Returns a line for each split of `tree`, with its prime factors highlighted. */
export function listTreeLines(tree, { formatInteger }) {
  const formatChild = ({ value, children }) =>
    children.length === 0 ? highlight(formatInteger(value)) : formatInteger(value);

  return listTreeSplits(tree).map(({ value, children }) => ({
    equality: `${formatInteger(value)} = ${children.map(formatChild).join(" × ")}`,
    tones: children
      .filter((child) => child.children.length === 0)
      .map((leaf) => getPrimeTone(leaf.value)),
  }));
}

export function describeFactorTree(n, format) {
  const tree = buildFactorTree(n);
  const description = describeFactorization(n, listTreeLines(tree, format), format);
  // The board has no room for a long tree, and a single node would give the result away.
  const isDrawn = tree.children.length > 0 && !hasLongFactorization(n);
  return isDrawn ? { ...description, diagram: { kind: "tree", tree } } : description;
}
