import { END_DELAY_MS } from "../../src/hooks/useIsEndShown";
import { advanceTime, press, renderApp } from "./renderApp";

/** Launches the app, and starts a game from the set-up screen by pressing each of `optionLabels`. */
export async function startJuniperGame(optionLabels, options) {
  const services = await renderApp("/games/juniper", options);
  for (const label of optionLabels) await press(label);
  await press(options?.language === "fr" ? "Commencer" : "Start");
  return services;
}

export async function playNumbers(numbers) {
  for (const number of numbers) await press(String(number));
}

/** Plays `numbers`, the last of which ends the game, and waits for the end screen. */
export async function finishGame(numbers) {
  await playNumbers(numbers);
  await advanceTime(END_DELAY_MS);
}
