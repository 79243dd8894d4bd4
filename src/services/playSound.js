import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

const SOUND_SOURCES = {
  tap: require("../../assets/sounds/tap.wav"),
  correct: require("../../assets/sounds/correct.wav"),
  incorrect: require("../../assets/sounds/incorrect.wav"),
  complete: require("../../assets/sounds/complete.wav"),
};

// The platforms' defaults differ, so both values are explicit.
const AUDIO_MODE = { playsInSilentMode: false, interruptionMode: "mixWithOthers" };

const playersByName = {};
let audioModePromise;

/** Plays the sound `name` from its start. Rejects if the native player fails. */
export async function playSound(name) {
  audioModePromise ??= setAudioModeAsync(AUDIO_MODE);
  await audioModePromise;
  playersByName[name] ??= createAudioPlayer(SOUND_SOURCES[name]);
  await playersByName[name].seekTo(0);
  playersByName[name].play();
}
