import { maxBy, range } from "es-toolkit";
import { normalizeContact } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";

/** Title rows can precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_LABEL_LENGTH = 60;

// The first pattern that matches a folded header decides its field.
const HEADER_PATTERNS = [
  [
    "optOut",
    /^do not (service|contact|disturb)$|subscription status$|^(unsubscribed|opt(ed)? ?out)$/,
  ],
  ["ignored", /\b(label|type|fax|pager|tty|assistants?|phonetic|list|report)\b|mail.*display name/],
  ["firstName", /^((customer|client|contact) )?(first|given|fore) ?name$|^first$/],
  ["lastName", /^((customer|client|contact) )?(last|family|sur) ?name$|^last$/],
  [
    "name",
    /^((customer|client|contact|patient) ?)?((full|display) ?)?name$|^(customer|client|patient)$/,
  ],
  ["company", /^(company|organi[sz]ation|business)( 1)?( ?name)?$/],
  ["email", /\be ?mail/],
  ["mobile", /\b(mobile|cell)/],
  ["phone", /phone|^tel$|^(home|work|contact) number$/],
];

function recognizeField(header) {
  const foldedHeader = foldText(header.slice(0, MAX_LABEL_LENGTH));
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(foldedHeader))?.[0] ?? "ignored";
}

export function countKnownHeaders(cells) {
  return cells.filter((cell) => recognizeField(cell) !== "ignored").length;
}

function hasContactCell({ cells }, countryCode) {
  return cells.some((cell) => normalizeContact(cell.slice(0, MAX_LABEL_LENGTH), countryCode));
}

/** Returns the row that names the columns, or undefined if the file starts with customers. */
function findHeaderRow(rows, countryCode) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidateRows = firstRows.filter((row) => !hasContactCell(row, countryCode));
  const knownRow = maxBy(candidateRows, ({ cells }) => countKnownHeaders(cells));
  if (knownRow && countKnownHeaders(knownRow.cells) > 0) return knownRow;

  const widestRow = maxBy(firstRows, ({ cells }) => cells.filter(Boolean).length);
  return candidateRows.includes(widestRow) ? widestRow : undefined;
}

/** Google Contacts names a number's kind in a separate column: "Phone 1 - Label" for "Phone 1 - Value". */
function findLabelIndex(headers, index) {
  const prefix = foldText(headers[index] ?? "").match(/^(.*) value$/)?.[1];
  const labelHeaders = prefix ? [`${prefix} label`, `${prefix} type`] : [];
  return headers.findIndex((header) => labelHeaders.includes(foldText(header)));
}

/**
 * Splits `rows` into `dataRows` and `columns`: `{ index, header, sample, field, labelIndex }` for
 * each column that has a value. `columnFields` overrides the recognized fields by index.
 */
export function describeColumns(rows, { countryCode, columnFields }) {
  const headerRow = findHeaderRow(rows, countryCode);
  const headers = headerRow?.cells.map((cell) => cell.slice(0, MAX_LABEL_LENGTH)) ?? [];
  const headerText = headerRow?.cells.join();
  // Exports that were joined or paged repeat the header.
  const dataRows = rows
    .slice(rows.indexOf(headerRow) + 1)
    .filter(({ cells }) => cells.join() !== headerText);
  const columnCount = maxBy(dataRows, ({ cells }) => cells.length)?.cells.length ?? 0;

  const columns = range(columnCount).map((index) => ({
    index,
    header: headers[index] || `Column ${index + 1}`,
    sample: dataRows.find(({ cells }) => cells[index])?.cells[index].slice(0, MAX_LABEL_LENGTH),
    field: columnFields?.[index] ?? recognizeField(headers[index] ?? ""),
    labelIndex: findLabelIndex(headers, index),
  }));
  return { dataRows, columns: columns.filter(({ sample }) => sample) };
}
