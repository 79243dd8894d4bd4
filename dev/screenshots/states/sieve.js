const PATH = "/sieve";

async function pressNumbers({ page }, numbers) {
  for (const number of numbers) {
    await page.locator(`[data-testid="number-grid"] [aria-label="${number}"]`).click();
  }
}

/** Taps the first highlighted cells, up to `maxCount`. */
async function crossMultiples({ page, t }, maxCount) {
  const cells = page.locator(`[aria-valuetext="${t("sieve:cellStatus.highlighted")}"]`);
  const cellCount = Math.min(maxCount, await cells.count());
  for (let index = 0; index < cellCount; index += 1) await cells.first().click();
}

async function sievePrimes(driver, primes) {
  const crossRemainingButton = driver.findControl(driver.t("sieve:crossRemaining"));
  for (const prime of primes) {
    await pressNumbers(driver, [prime]);
    await crossMultiples(driver, 5);
    if (await crossRemainingButton.isVisible()) await crossRemainingButton.click();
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

function selectSize({ press, t }, value) {
  return press(t("sieve:size.option", { value }));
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
    run: async (driver) => {
      await sievePrimes(driver, [2]);
      await pressNumbers(driver, [3, 9, 15, 21, 27, 33, 39, 45, 53]);
    },
  },
  { name: "sieve-next-prime", path: PATH, run: (driver) => sievePrimes(driver, [2]) },
  { name: "sieve-finished", path: PATH, run: (driver) => sievePrimes(driver, [2, 3, 5, 7]) },
  {
    name: "sieve-size-confirmation",
    path: PATH,
    run: async (driver) => {
      await pressNumbers(driver, [2]);
      await selectSize(driver, 200);
    },
  },
  {
    name: "sieve-400",
    path: PATH,
    run: async (driver) => {
      await selectSize(driver, 400);
      await sievePrimes(driver, [19, 17, 13, 11]);
      await pressNumbers(driver, [7, 22]);
    },
  },
];
