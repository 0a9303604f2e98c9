import chardet from "chardet";
import { orderBy, sumBy } from "es-toolkit";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { readSheet } from "read-excel-file/node";
import { MAX_IMPORT_COLUMN_COUNT } from "../contracts/operations/customerFiles.js";
import { createFieldRefusal } from "../core/refusals.js";
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from "./columns.js";
import { isWorkbookWithinLimits, MAX_UNPACKED_BYTES } from "./workbookLimits.js";

const DELIMITERS = [",", ";", "\t", "|"];
const XLSX_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0";

export function createFileRefusal(reason, message) {
  return createFieldRefusal("fileBase64", message, reason);
}

function createUnreadableFileRefusal() {
  const message = "We couldn’t read that file. Save it as CSV or Excel (.xlsx) and try again.";
  return createFileRefusal("file_unreadable", message);
}

function createOversizedWorkbookRefusal() {
  const message =
    "That workbook is too big to read. Copy just your customer list into a new file and try again.";
  return createFileRefusal("workbook_too_large", message);
}

async function readWorkbookRows(bytes) {
  const rejectAsUnreadable = () => Promise.reject(createUnreadableFileRefusal());
  const isWithinLimits = await isWorkbookWithinLimits(bytes).catch(rejectAsUnreadable);
  if (!isWithinLimits) throw createOversizedWorkbookRefusal();

  const options = { parseNumber: (text) => text, trim: false };
  const rows = await readSheet(bytes, options).catch(rejectAsUnreadable);
  // Any number of cells can repeat one shared string, which the file holds once.
  const textLength = sumBy(rows, (cells) => sumBy(cells, (cell) => cell?.length ?? 0));
  if (textLength > MAX_UNPACKED_BYTES) throw createOversizedWorkbookRefusal();
  return rows;
}

/** Returns the delimiter that reveals the header. Title rows mislead papaparse's own guess. */
function chooseDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells) => cells.slice(0, MAX_IMPORT_COLUMN_COUNT),
    );
    const headerCount = Math.max(0, ...rows.map(countKnownHeaders));
    return { delimiter, headerCount, cellCount: rows.flat().length };
  });
  return orderBy(candidates, ["headerCount", "cellCount"], ["desc", "desc"])[0].delimiter;
}

function readCsvRows(bytes) {
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw createUnreadableFileRefusal();
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) throw createUnreadableFileRefusal();

  const { data: rows, errors } = Papa.parse(text, { delimiter: chooseDelimiter(text) });
  // A stray quotation mark joins the rows after it into one cell, which would lose them silently.
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    const message = `Row ${quoteError.row + 1} has a quotation mark that isn’t closed. Fix it and try again.`;
    throw createFileRefusal("unclosed_quote", message);
  }
  return rows;
}

/** Returns the non-empty rows of a CSV file or of a workbook's first sheet as `{ rowNumber, cells }`. */
export async function readRows(bytes) {
  const signature = bytes.toString("hex", 0, 4);
  if (signature === XLS_SIGNATURE) throw createUnreadableFileRefusal();
  const rows = signature === XLSX_SIGNATURE ? await readWorkbookRows(bytes) : readCsvRows(bytes);
  return rows.flatMap((row, index) => {
    const cells = row.slice(0, MAX_IMPORT_COLUMN_COUNT).map((cell) => String(cell ?? "").trim());
    return cells.some(Boolean) ? [{ rowNumber: index + 1, cells }] : [];
  });
}
