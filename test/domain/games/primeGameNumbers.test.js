import { isPrime } from "../../../src/domain/arithmetic/primes";
import { MAX_NUMBERS } from "../../../src/domain/games/primeGame";
import { generatePrimeGameNumbers } from "../../../src/domain/games/primeGameNumbers";

const DRAW_COUNT = 5000;

function computeMean(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
}

/** Returns the accuracy of the best strategy that sees only `getGroup(number)`. */
function computeBestAccuracy(numbers, getGroup) {
  const correctCounts = [...new Set(numbers.map(getGroup))].map((group) => {
    const members = numbers.filter((number) => getGroup(number) === group);
    const primeCount = members.filter(isPrime).length;
    return Math.max(primeCount, members.length - primeCount);
  });
  return correctCounts.reduce((sum, count) => sum + count, 0) / numbers.length;
}

test("the class code 0427 always gives the same numbers", () => {
  const numbers = generatePrimeGameNumbers({ maxNumber: 100, numberCount: 8, seed: 427 });

  expect(numbers).toEqual([93, 73, 97, 29, 9, 77, 58, 17]);
});

describe.each(MAX_NUMBERS)("5,000 draws up to %i", (maxNumber) => {
  const numbers = generatePrimeGameNumbers({ maxNumber, numberCount: DRAW_COUNT, seed: 2027 });
  const primes = numbers.filter(isPrime);
  const composites = numbers.filter((number) => !isPrime(number));

  test("every number is from 2 to the maximum", () => {
    expect(numbers.filter((number) => number < 2 || number > maxNumber)).toEqual([]);
  });

  test("half are prime", () => {
    expect(Math.abs(primes.length / DRAW_COUNT - 0.5)).toBeLessThan(0.02);
  });

  test("at least two thirds of the composites are odd and do not end in 5", () => {
    const hardComposites = composites.filter((number) => [1, 3, 7, 9].includes(number % 10));

    expect(hardComposites.length / composites.length).toBeGreaterThanOrEqual(2 / 3);
  });

  test("primes and composites have a like mean", () => {
    const difference = computeMean(primes) - computeMean(composites);

    expect(Math.abs(difference) / maxNumber).toBeLessThan(0.05);
  });

  test("no number follows itself", () => {
    expect(numbers.filter((number, index) => number === numbers[index - 1])).toEqual([]);
  });

  test("no last-digit strategy is right more than 70 % of the time", () => {
    expect(computeBestAccuracy(numbers, (number) => number % 10)).toBeLessThanOrEqual(0.7);
  });
});
