import { MAX_IMPORT_ROW_COUNT } from "../contracts/operations/customerFiles.js";
import { createRefusal } from "../core/refusals.js";
import { describeColumns } from "./columns.js";
import { parseCustomerRow } from "./parseCustomerRow.js";
import { createFileRefusal, readRows } from "./readRows.js";

const NAME_FIELDS = ["name", "firstName", "lastName", "company"];

function checkRowCount(rowCount) {
  if (rowCount === 0) throw createFileRefusal("file_empty", "That file has no customers in it.");
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    const message = `That file has ${rowCount.toLocaleString("en-US")} rows and the limit is ${MAX_IMPORT_ROW_COUNT.toLocaleString("en-US")}. Split it and import each part.`;
    throw createFileRefusal("too_many_rows", message);
  }
}

/** Returns the `customers`, `rejectedRows`, `warningRows` and `columns` of an exported list. */
export async function parseCustomerFile(bytes, { countryCode, columnFields }) {
  const { dataRows, columns } = describeColumns(await readRows(bytes), {
    countryCode,
    columnFields,
  });
  checkRowCount(dataRows.length);
  if (!columns.some(({ field }) => NAME_FIELDS.includes(field))) {
    const message = "We couldn’t tell which column holds the names. Choose it below.";
    throw createRefusal("name_column_missing", message, { columns });
  }

  const parsedFile = { customers: [], rejectedRows: [], warningRows: [], columns };
  for (const row of dataRows) {
    const { rowNumber } = row;
    const { customer, warning, rejection } = parseCustomerRow(row, { columns, countryCode }) ?? {};
    if (customer) parsedFile.customers.push(customer);
    if (warning) parsedFile.warningRows.push({ rowNumber, message: warning });
    if (rejection) parsedFile.rejectedRows.push({ rowNumber, ...rejection });
  }
  return parsedFile;
}
