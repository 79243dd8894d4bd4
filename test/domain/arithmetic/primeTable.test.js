import { PRIME_TABLE, searchPrimeTable } from "../../../src/domain/arithmetic/primeTable";

test("the table has 1,229 primes", () => {
  expect(PRIME_TABLE).toHaveLength(1229);
});

test.each([
  [2, 0],
  [9973, 1228],
])("the prime %i is at index %i", (n, index) => {
  expect(searchPrimeTable(n)).toEqual({ n, index, isPrime: true });
});

test("a composite has two factors and two neighbouring primes", () => {
  expect(searchPrimeTable(91)).toMatchObject({
    isPrime: false,
    factors: [7, 13],
    previousPrime: 89,
    nextPrime: 97,
  });
});

test("the next prime after the last entry is beyond the table", () => {
  expect(searchPrimeTable(10000)).toMatchObject({ previousPrime: 9973, nextPrime: 10007 });
});
