import { enterText, press } from "./renderApp";

export async function pressPrimeTiles(primes) {
  for (const prime of primes) await press(`Add the factor ${prime}`);
}

export async function submitFraction({ numerator, denominator }) {
  await enterText("Numerator", String(numerator));
  await enterText("Denominator", String(denominator));
  await press("Check");
}
