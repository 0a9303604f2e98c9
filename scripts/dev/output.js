const SENDER_PREFIX = "[sentby]";
const FUNCTION_OUTPUT_PREFIX = /^>\s{1,2}/;
const FUNCTION_ERROR_PATTERN = /"severity":"ERROR"|Error\b|Failed to|was killed|timed out|^\s+at /;
const METRO_ERROR_PATTERN = /\bERROR\b|Error:|Bundling failed|Unable to resolve (module|")/;

/** The Functions logger writes JSON, in which a stack trace is unreadable. */
function formatLogEntry(text) {
  try {
    const { severity, message, ...fields } = JSON.parse(text);
    return Object.keys(fields).length > 0 ? `${message} ${JSON.stringify(fields)}` : message;
  } catch {
    return text;
  }
}

/** Returns the text to show for a line of emulator output, or null if it belongs only in the log. */
export function filterEmulatorLine(line) {
  const text = line.replace(FUNCTION_OUTPUT_PREFIX, "");
  if (!text.includes(SENDER_PREFIX) && !FUNCTION_ERROR_PATTERN.test(text)) return null;
  return formatLogEntry(text);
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
