import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { playSound } from "../../src/services/playSound";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(async () => {}), play: jest.fn() })),
}));

test("a repeated sound restarts the same player", async () => {
  await playSound("tap");
  await playSound("tap");

  const player = createAudioPlayer.mock.results.at(-1).value;
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test("the device's silent mode is respected", async () => {
  await playSound("correct");

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false }),
  );
});
