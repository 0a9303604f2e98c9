const SENDER_PREFIX = "[sentby]";
const FUNCTION_OUTPUT_PREFIX = /^>\s{1,2}/;
const FUNCTION_ERROR_PATTERN = /"severity":"ERROR"|Error\b|Failed to|was killed|timed out|^\s+at /;
const METRO_ERROR_PATTERN = /\bERROR\b|Error:|Bundling failed|Unable to resolve/;

/** Returns the text to show for a line of emulator output, or null if it belongs only in the log. */
export function filterEmulatorLine(line) {
  const text = line.replace(FUNCTION_OUTPUT_PREFIX, "");
  return text.includes(SENDER_PREFIX) || FUNCTION_ERROR_PATTERN.test(text) ? text : null;
}

export function printEmulatorLine(line) {
  const text = filterEmulatorLine(line);
  if (text !== null) console.log(text);
}

export function printMetroLine(line) {
  if (METRO_ERROR_PATTERN.test(line)) console.log(line);
}

/** Prints a heading and its `[label, value]` rows in two aligned columns. */
export function printSection(heading, rows) {
  const labelWidth = Math.max(...rows.map(([label]) => label.length));
  console.log(`\n${heading}`);
  for (const [label, value] of rows) {
    console.log(`  ${label.padEnd(labelWidth)}  ${value}`);
  }
}
