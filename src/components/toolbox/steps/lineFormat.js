/** Marks formatted `text` to be shown on a tile by Equality. */
export function highlight(text) {
  return `*${text}*`;
}

export function removeHighlights(text) {
  return text.replaceAll("*", "");
}

/** Joins formatted `expressions` with equals signs, omitting one that repeats its predecessor. */
export function joinEqualExpressions(expressions) {
  return expressions
    .filter((expression, index) => expression !== expressions[index - 1])
    .join(" = ");
}

/** Formats a Euclidean division with its remainder highlighted, even when it is 0. */
export function formatDivisionStep({ dividend, divisor, quotient, remainder }, format) {
  const product = format.formatProduct([divisor, quotient]);
  return `${format.formatInteger(dividend)} = ${product} + ${highlight(format.formatInteger(remainder))}`;
}

/** Formats the inequality that ends a search at the square root of `n`. */
export function formatStopCondition({ n, stopCandidate }, { formatInteger, formatProduct }) {
  const product = formatProduct([stopCandidate, stopCandidate]);
  return `${product} = ${formatInteger(stopCandidate * stopCandidate)} > ${formatInteger(n)}`;
}
