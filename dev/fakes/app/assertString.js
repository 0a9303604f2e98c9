export function assertString(parameterName, value) {
  if (typeof value !== "string") {
    throw new TypeError(`${parameterName} must be a string; received ${typeof value}`);
  }
}
