import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Returns draw functions whose results depend only on the 32-bit integer `seed`, on any device. */
export function createRandom(seed) {
  const generator = mersenne(seed);

  /** Returns an integer from `min` to `max`, both included. */
  function drawInteger(min, max) {
    return uniformInt(generator, min, max);
  }

  function pickItem(items) {
    return items[drawInteger(0, items.length - 1)];
  }

  /** Returns a shuffled copy of `items` (Fisher–Yates). */
  function shuffleItems(items) {
    const shuffled = [...items];
    for (let index = shuffled.length - 1; index > 0; index -= 1) {
      const otherIndex = drawInteger(0, index);
      [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
    }
    return shuffled;
  }

  return { drawInteger, pickItem, shuffleItems };
}
