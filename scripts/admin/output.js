import { cleanSingleLineText } from "sentby-functions/contracts/text.js";

/**
 * Returns `value` as one line without control characters, so that a user's text can neither send
 * escape sequences to the operator's terminal nor imitate another field.
 */
export function cleanOutputText(value) {
  return cleanSingleLineText(value instanceof Date ? value.toISOString() : String(value));
}

/** Prints each entry of `fields` that has a value, with the values aligned. */
export function printFields(fields) {
  const entries = Object.entries(fields).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  const labelWidth = Math.max(...entries.map(([label]) => label.length));
  for (const [label, value] of entries) {
    console.log(`${label.padEnd(labelWidth)}  ${cleanOutputText(value)}`);
  }
}

export function printList(fieldSets, emptyMessage) {
  if (fieldSets.length === 0) console.log(emptyMessage);
  fieldSets.forEach((fields, index) => {
    if (index > 0) console.log();
    printFields(fields);
  });
}
