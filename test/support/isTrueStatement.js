const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

const computeGcd = (a, b) => (b === 0n ? a : computeGcd(b, a % b));
const computeLcm = (a, b) => (a * b) / computeGcd(a, b);

function divideExactly(dividend, divisor) {
  if (dividend % divisor !== 0n) throw new Error(`${divisor} does not divide ${dividend}.`);
  return dividend / divisor;
}

function evaluateExpression(expression) {
  const source = expression
    .replace(/(\d+)÷(\d+)/g, "divide($1,$2)")
    .replace(
      /[⁰¹²³⁴-⁹]+/g,
      (exponent) => `**${[...exponent].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join("")}`,
    )
    .replace(/\d+/g, "$&n")
    .replaceAll("×", "*")
    .replaceAll("−", "-");
  return new Function("GCD", "LCM", "divide", `return ${source};`)(
    computeGcd,
    computeLcm,
    divideExactly,
  );
}

/** Evaluates, in bigints and without the app's code, a chain such as "7×7=49>36" or "GCD(4,6)=2". */
export function isTrueStatement(statement) {
  const relations = statement.match(/[=>]/g);
  const values = statement.split(/[=>]/).map(evaluateExpression);
  return relations.every((relation, index) =>
    relation === "=" ? values[index] === values[index + 1] : values[index] > values[index + 1],
  );
}
