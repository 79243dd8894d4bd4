/** Returns the primes strictly below `limit`, by the sieve of Eratosthenes. */
export function listPrimesBelow(limit) {
  const isComposite = new Uint8Array(limit);
  const primes = [];
  for (let candidate = 2; candidate < limit; candidate += 1) {
    if (isComposite[candidate]) continue;
    primes.push(candidate);
    for (let multiple = candidate * candidate; multiple < limit; multiple += candidate) {
      isComposite[multiple] = 1;
    }
  }
  return primes;
}

/** Returns the smallest prime that divides `n`, for `n` ≥ 2. */
export function findSmallestPrimeFactor(n) {
  if (n % 2 === 0) return 2;
  for (let divisor = 3; divisor * divisor <= n; divisor += 2) {
    if (n % divisor === 0) return divisor;
  }
  return n;
}

export function isPrime(n) {
  return n >= 2 && findSmallestPrimeFactor(n) === n;
}

/** Returns the smallest prime greater than `n`. */
export function findNextPrime(n) {
  let candidate = n + 1;
  while (!isPrime(candidate)) candidate += 1;
  return candidate;
}
