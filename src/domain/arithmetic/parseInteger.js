const UNGROUPED_DIGITS = /^\d+$/;
const SPACE_GROUPED_DIGITS = /^\d{1,3}(\s+\d{3})+$/;
const COMMA_GROUPED_DIGITS = /^[1-9]\d{0,2}(,\d{3})+$/;
const MINUS_SIGN = /^[-−]/;

/**
 * Parses typed or pasted `text` as an integer from `min` to `max`.
 * A comma is a group separator only when `language` is "en"; in French it is the decimal mark.
 * Returns `{ status, value }`, where `status` is "empty", "invalid" or "valid" and `value` is
 * `null` unless valid.
 */
export function parseInteger(text, { min, max, language }) {
  const trimmedText = text.trim();
  if (trimmedText === "") return { status: "empty", value: null };

  const digits = trimmedText.replace(MINUS_SIGN, "");
  const isWellFormed =
    UNGROUPED_DIGITS.test(digits) ||
    SPACE_GROUPED_DIGITS.test(digits) ||
    (language === "en" && COMMA_GROUPED_DIGITS.test(digits));
  const magnitude = Number(digits.replace(/\D/g, ""));
  // Subtracting from 0 avoids the negative zero that unary minus produces for "-0".
  const value = MINUS_SIGN.test(trimmedText) ? 0 - magnitude : magnitude;

  return isWellFormed && value >= min && value <= max
    ? { status: "valid", value }
    : { status: "invalid", value: null };
}
