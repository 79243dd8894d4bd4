const NO_BREAK_SPACE = "\u00A0";
const GROUP_SEPARATORS = { fr: "\u202F", en: "," };
const LIST_SEPARATORS = { fr: `${NO_BREAK_SPACE}; `, en: ", " };
const DATE_LOCALES = { fr: "fr-FR", en: "en-GB" };
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Shown in the position of a value that does not exist. */
export const MISSING_VALUE = "—";

/** Formats a number or a bigint. `toLocaleString` does not group a bigint's digits on Hermes. */
export function formatInteger(value, language) {
  return String(value)
    .replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language])
    .replace("-", "−");
}

export function formatIntegerList(values, language) {
  return values.map((value) => formatInteger(value, language)).join(LIST_SEPARATORS[language]);
}

/** Formats `base` with a superscript `exponent`, which is omitted when it is 1. */
export function formatPower(base, exponent, language) {
  const superscript = [...String(exponent)].map((digit) => SUPERSCRIPT_DIGITS[digit]).join("");
  return formatInteger(base, language) + (exponent === 1 ? "" : superscript);
}

/** Formats `factors` as a product, with brackets around negative factors. */
export function formatProduct(factors, language) {
  return factors
    .map((factor) =>
      factor < 0 ? `(${formatInteger(factor, language)})` : formatInteger(factor, language),
    )
    .join(" × ");
}

/** Formats the result of `divideWithRemainder` as an equality, omitting a remainder of 0. */
export function formatDivision({ dividend, divisor, quotient, remainder }, language) {
  const product = formatProduct([divisor, quotient], language);
  const remainderTerm = remainder === 0 ? "" : ` + ${formatInteger(remainder, language)}`;
  return `${formatInteger(dividend, language)} = ${product}${remainderTerm}`;
}

/** Formats `ratio`, from 0 to 1, as a rounded percentage. */
export function formatPercent(ratio, language) {
  return `${Math.round(ratio * 100)}${language === "fr" ? NO_BREAK_SPACE : ""}%`;
}

export function formatDate(timestamp, language) {
  const options = { day: "numeric", month: "long", year: "numeric" };
  return new Date(timestamp).toLocaleDateString(DATE_LOCALES[language], options);
}
