import { screen, within } from "@testing-library/react-native";

import { isPrime } from "../../src/domain/arithmetic/primes";
import { START_DELAY_MS } from "../../src/domain/games/primeGame";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../src/hooks/useDoubleTapGuard";
import { END_DELAY_MS } from "../../src/hooks/useIsEndShown";
import { advanceTime, press } from "./renderApp";

/** Returns the number in play in the divisor game or the prime game. */
export function getShownNumber() {
  const { children } = within(screen.getByTestId("game-number")).getByText(/\d/).props;
  return Number(children.replace(/\D/g, ""));
}

/** Presses `label` late enough not to be taken for the second tap of a double tap. */
export async function pressAfterDelay(label) {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await press(label);
}

export async function submitSelection(candidates) {
  for (const candidate of candidates) await press(String(candidate));
  await press("Check");
}

export function waitForFirstNumber() {
  return advanceTime(START_DELAY_MS);
}

export function answerCorrectly() {
  return press(isPrime(getShownNumber()) ? "Prime" : "Not prime");
}

export function answerWrongly() {
  return press(isPrime(getShownNumber()) ? "Not prime" : "Prime");
}

/** Lets a prime game of 30 seconds run out, and waits for its end screen. */
export async function waitForPrimeEnd() {
  await advanceTime(30000);
  await advanceTime(END_DELAY_MS);
}
