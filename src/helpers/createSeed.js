/** Returns a random 31-bit seed, for a draw without a class code. */
export function createSeed() {
  return Math.floor(Math.random() * 2 ** 31);
}
