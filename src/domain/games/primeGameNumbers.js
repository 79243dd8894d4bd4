import { isPrime } from "../arithmetic/primes";
import { createRandom } from "../random";

/**
 * Primes thin out as numbers grow. A draw first picks one of these equal intervals, whatever the
 * answer, so that primes and composites have the same size distribution.
 */
const INTERVAL_COUNT = 4;

function isCoprimeToTen(n) {
  return n % 2 !== 0 && n % 5 !== 0;
}

function isHardComposite(n) {
  return isCoprimeToTen(n) && !isPrime(n);
}

function isEasyComposite(n) {
  return !isCoprimeToTen(n) && !isPrime(n);
}

/** Half of the draws are prime, and the last digit reveals only one composite in five. */
const WEIGHTED_PREDICATES = [
  ...Array(5).fill(isPrime),
  ...Array(4).fill(isHardComposite),
  isEasyComposite,
];

function drawNumber(random, maxNumber, previousNumber) {
  const isAccepted = random.pickItem(WEIGHTED_PREDICATES);
  const intervalSize = Math.floor(maxNumber / INTERVAL_COUNT);
  const intervalEnd = intervalSize * random.drawInteger(1, INTERVAL_COUNT);
  const intervalStart = Math.max(2, intervalEnd - intervalSize + 1);

  let number;
  do {
    number = random.drawInteger(intervalStart, intervalEnd);
  } while (number === previousNumber || !isAccepted(number));
  return number;
}

/**
 * Returns `numberCount` numbers from 2 to `maxNumber`, with no immediate repeat. `maxNumber` is at
 * least 100, so that every interval holds two numbers of each kind.
 */
export function generatePrimeGameNumbers({ maxNumber, numberCount, seed }) {
  const random = createRandom(seed);
  const numbers = [];
  while (numbers.length < numberCount) numbers.push(drawNumber(random, maxNumber, numbers.at(-1)));
  return numbers;
}
