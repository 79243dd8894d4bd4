import { isPrime } from "../../domain/arithmetic/primes";
import { getPrimeTone } from "../../helpers/theme";

/** Returns the palette name of a factor that the pupil entered, which need not be prime. */
export function getFactorTone(base) {
  return isPrime(base) ? getPrimeTone(base) : "neutral";
}
