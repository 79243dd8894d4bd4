// Plain predicates rather than a schema library: they run on up to 8,000 records at launch.

export function isObject(value) {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isString(value) {
  return typeof value === "string";
}

export function isCount(value) {
  return Number.isInteger(value) && value >= 0;
}

export function isTimestamp(value) {
  return isString(value) && !Number.isNaN(Date.parse(value));
}

export function isArrayOf(value, isValidItem) {
  return Array.isArray(value) && value.every(isValidItem);
}
