const PATH = "/sieve";

async function pressNumbers({ page }, numbers) {
  for (const number of numbers) {
    await page.locator(`[data-testid="number-grid"] [aria-label="${number}"]`).click();
  }
}

/** Drags the pointer down the column from `startNumber` to `endNumber`. */
async function dragOverCells({ page, findControl }, startNumber, endNumber) {
  const start = await findControl(String(startNumber)).boundingBox();
  const end = await findControl(String(endNumber)).boundingBox();
  await page.mouse.move(start.x + start.width / 2, start.y + start.height / 2);
  await page.mouse.down();
  await page.mouse.move(end.x + end.width / 2, end.y + end.height / 2, { steps: 10 });
  await page.mouse.up();
}

module.exports = [
  { name: "sieve", path: PATH },
  { name: "sieve-not-prime", path: PATH, run: (driver) => pressNumbers(driver, [21]) },
  {
    name: "sieve-dragged",
    path: PATH,
    run: async (driver) => {
      await pressNumbers(driver, [2]);
      await dragOverCells(driver, 4, 74);
    },
  },
  {
    name: "sieve-not-multiple",
    path: PATH,
    scenario: "sieveAtPrime3",
    run: (driver) => pressNumbers(driver, [53]),
  },
  {
    name: "sieve-next-prime",
    path: PATH,
    scenario: "sieveAtPrime3",
    run: ({ press, t }) => press(t("sieve:crossRemaining")),
  },
  { name: "sieve-finished", path: PATH, scenario: "activitiesCompleted" },
  {
    name: "sieve-size-confirmation",
    path: PATH,
    scenario: "sieveAtPrime3",
    run: ({ press, t }) => press(t("sieve:size.option", { value: 200 })),
  },
  {
    name: "sieve-400",
    path: PATH,
    scenario: "sieve400AtPrime7",
    prepareCapture: ({ page }) =>
      page.getByTestId("number-grid").evaluate((grid) => grid.scrollIntoView({ block: "end" })),
  },
];
