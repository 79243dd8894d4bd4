const SEED_DIGIT_COUNT = 4;

const SEED_PATTERN = new RegExp(`^\\d{${SEED_DIGIT_COUNT}}$`);

/**
 * Parses a class code. It is an identifier, not a quantity: leading zeros count as digits.
 * Returns `{ status, value }` like `parseInteger`.
 */
export function parseSeed(text) {
  const digits = text.replace(/\s/g, "");
  if (digits === "") return { status: "empty", value: null };
  return SEED_PATTERN.test(digits)
    ? { status: "valid", value: Number(digits) }
    : { status: "invalid", value: null };
}

export function formatSeed(seed) {
  return String(seed).padStart(SEED_DIGIT_COUNT, "0");
}
