const LONGEST_CHAIN = [8, 16, 4, 12, 6, 18, 9, 3, 15, 5, 10, 20, 2, 14, 7, 1, 11];
const OPENING_MOVES = [8, 24, 12, 36, 18, 9];

async function startGame({ press, t }, { mode, gridSize, opponent }) {
  await press(t(`juniper:modes.${mode}`));
  if (opponent) await press(t(`juniper:opponents.${opponent}`));
  await press(String(gridSize));
  await press(t("actions.start"));
}

function createGameState(name, settings, numbers, finish) {
  return {
    name: `juniper-${name}`,
    path: "/games/juniper",
    async run(driver) {
      await startGame(driver, settings);
      for (const number of numbers) await driver.press(String(number));
      await finish?.(driver);
    },
  };
}

const waitForResult = ({ findControl, t }) => findControl(t("actions.playAgain")).waitFor();

async function loseToExpert(driver) {
  await driver.page.getByText(driver.t("juniper:prompt.computer")).waitFor({ state: "hidden" });
  await driver.press("1");
  await waitForResult(driver);
}

module.exports = [
  { name: "juniper-setup", path: "/games/juniper" },
  {
    name: "juniper-setup-duo",
    path: "/games/juniper",
    async run({ press, t }) {
      await press(t("juniper:modes.duo"));
      await press(t("juniper:opponents.expert"));
    },
  },
  createGameState("opening", { mode: "solo", gridSize: 20 }, []),
  createGameState("duo", { mode: "duo", gridSize: 40 }, OPENING_MOVES),
  createGameState("illegal-move", { mode: "duo", gridSize: 60 }, [...OPENING_MOVES, 56]),
  createGameState("largest-grid", { mode: "solo", gridSize: 100 }, [
    ...OPENING_MOVES,
    ...[99, 33, 66, 22, 44, 88, 11, 55, 5, 100],
  ]),
  createGameState("rules", { mode: "duo", gridSize: 20 }, [], ({ press, t }) =>
    press(t("setup.rules")),
  ),
  createGameState("leave-confirmation", { mode: "solo", gridSize: 20 }, [8], ({ press, t }) =>
    press(t("actions.close")),
  ),
  createGameState("end-solo", { mode: "solo", gridSize: 20 }, LONGEST_CHAIN, waitForResult),
  createGameState("end-duo", { mode: "duo", gridSize: 20 }, [7, 8, 3, 4, 12, 1, 17], waitForResult),
  createGameState(
    "end-expert",
    { mode: "duo", gridSize: 20, opponent: "expert" },
    [8],
    loseToExpert,
  ),
];
