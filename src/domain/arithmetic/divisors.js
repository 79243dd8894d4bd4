/** Returns the pairs `[divisor, n / divisor]` with `divisor` ≤ √n, by ascending `divisor`. */
export function listDivisorPairs(n) {
  const pairs = [];
  for (let divisor = 1; divisor * divisor <= n; divisor += 1) {
    if (n % divisor === 0) pairs.push([divisor, n / divisor]);
  }
  return pairs;
}

function flattenPairs(pairs) {
  const lowerDivisors = pairs.map(([lower]) => lower);
  const upperDivisors = pairs.filter(([lower, upper]) => lower !== upper).map(([, upper]) => upper);
  return [...lowerDivisors, ...upperDivisors.reverse()];
}

/** Returns the divisors of `n` in ascending order. */
export function listDivisors(n) {
  return flattenPairs(listDivisorPairs(n));
}

/** Returns the Euclidean division of `dividend` by `divisor`. */
export function divideWithRemainder(dividend, divisor) {
  const remainder = dividend % divisor;
  return { dividend, divisor, quotient: (dividend - remainder) / divisor, remainder };
}

/**
 * Returns the Divisors tool's result and its steps. `stopCandidate` is the first integer whose
 * square exceeds `n`, where the search for `pairs` stops.
 */
export function analyzeDivisors(n) {
  const pairs = listDivisorPairs(n);
  const divisors = flattenPairs(pairs);
  const sum = divisors.reduce((total, divisor) => total + divisor, 0);
  return { n, divisors, sum, pairs, stopCandidate: Math.floor(Math.sqrt(n)) + 1 };
}
