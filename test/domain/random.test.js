import * as fc from "fast-check";

import { createRandom } from "../../src/domain/random";

function drawIntegers(seed, count, min, max) {
  const { drawInteger } = createRandom(seed);
  return Array.from({ length: count }, () => drawInteger(min, max));
}

// Tablets in one class can run different versions of the app, so the sequence must never change.
test("the seed 427 always gives the same draws", () => {
  expect(drawIntegers(427, 5, 1, 100)).toEqual([47, 80, 63, 93, 74]);
});

test("drawInteger returns every value of its range, bounds included", () => {
  expect(new Set(drawIntegers(0, 100, 3, 6))).toEqual(new Set([3, 4, 5, 6]));
});

test("consecutive seeds give unrelated first draws", () => {
  const firstDraws = Array.from({ length: 100 }, (_, seed) => drawIntegers(seed, 1, 1, 10)[0]);

  expect(new Set(firstDraws).size).toBe(10);
});

test("shuffleItems returns a permutation without changing its input", () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.nat()), (seed, items) => {
      const shuffledItems = createRandom(seed).shuffleItems(Object.freeze(items));

      expect(shuffledItems.sort()).toEqual([...items].sort());
    }),
  );
});

test("shuffleItems can return every order", () => {
  const { shuffleItems } = createRandom(1);
  const orders = Array.from({ length: 100 }, () => shuffleItems([1, 2, 3]).join());

  expect(new Set(orders).size).toBe(6);
});
