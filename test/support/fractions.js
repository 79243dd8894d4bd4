import { DOUBLE_TAP_TIMEOUT_MS } from "../../src/hooks/useDoubleTapGuard";
import { advanceTime, enterText, press } from "./renderApp";

export async function pressPrimeTiles(primes) {
  for (const prime of primes) await press(`Add the factor ${prime}`);
}

export async function submitFraction({ numerator, denominator }) {
  await enterText("Numerator", String(numerator));
  await enterText("Denominator", String(denominator));
  await press("Check");
}

/** Waits for the Continue button's double-tap guard, then presses it. */
export async function pressContinue() {
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await press("Continue");
}
