import fc from "fast-check";

export const SEED = 20_270_111;

const MALFORMED_TEXTS = [
  "",
  " ",
  "\u0000",
  "\uD800",
  "\uDC00\uD800",
  "\u202E\u200B",
  "\r\nBcc: other@example.com",
  "👨‍👩‍👧‍👦",
  "İßﬃ\uFDFA",
  `e${"\u0301".repeat(60)}`,
  "__proto__",
  "constructor",
  "toString",
  "__name__",
  ".",
  "..",
  "a/b",
  "../users/a",
  "a.b",
  "`a`[0]*~",
  "%",
  "%00",
  "@",
  "+",
  "-1",
  "1e999",
  "{first name}{{x}}$&",
  "<b>",
  "x".repeat(129),
  "\uFDFA".repeat(80),
  "é".repeat(1501),
];

const OVERSIZED_TEXTS = ["x".repeat(100_000), "9".repeat(1_100_000)];

const EXTREME_NUMBERS = [
  0,
  -0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  5e-324,
  90,
  -90,
  180,
  -180,
  Date.UTC(2000, 0),
  Date.UTC(2100, 0),
  8.64e15 + 1,
];

const MALFORMED_STRUCTURES = [
  null,
  true,
  [],
  {},
  [null],
  [[]],
  Array(5000).fill("a"),
  { toString: 1, valueOf: 1 },
  { length: 1e9 },
  JSON.parse('{ "__proto__": { "isPolluted": true }, "constructor": { "prototype": 1 } }'),
  JSON.parse(`${'{"a":['.repeat(500)}${"]}".repeat(500)}`),
];

export const malformedText = fc.oneof(
  { arbitrary: fc.constantFrom(...MALFORMED_TEXTS), weight: 3 },
  fc.string({ unit: "binary", maxLength: 40 }),
);

/** Any value that JSON can carry, biased toward those that break parsers and Firestore paths. */
export const malformedValue = fc.oneof(
  { arbitrary: malformedText, weight: 4 },
  { arbitrary: fc.constantFrom(...MALFORMED_STRUCTURES), weight: 2 },
  fc.constantFrom(...EXTREME_NUMBERS),
  fc.constantFrom(...OVERSIZED_TEXTS, undefined),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Replaces a field's value with `value`, or appends `suffix` to it. See `applyMutation`. */
export const mutation = fc.oneof(
  { arbitrary: fc.record({ value: malformedValue }), weight: 4 },
  fc.record({ suffix: malformedText }),
);

export function applyMutation(validValue, { value, suffix }) {
  return suffix === undefined ? value : `${validValue}${suffix}`;
}

/** Matches the default messages of zod, which are written for programmers. */
export const ZOD_MESSAGE_PATTERN =
  /Invalid (input|option|string|key|element|number|ISO)|Too (big|small):|Unrecognized key/;
