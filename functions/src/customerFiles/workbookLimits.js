import { Parser } from "saxen";
import { Parse } from "unzipper-esm";

// read-excel-file has no limits: it unpacks every XML file, and pads a sheet to a rectangle from A1
// to its last value, so a 1 KB workbook can exhaust the heap. These checks use the same ZIP and XML
// parsers, and run first.

export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_SHEET_CELL_COUNT = 10_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
const CELL_ADDRESS_PATTERN = /^([A-Z]{1,3})(\d+)$/;

/** Returns the contents of the archive's XML files, or null if they exceed `MAX_UNPACKED_BYTES`. */
function unpackXmlFiles(bytes) {
  return new Promise((resolve, reject) => {
    const filePromises = [];
    let declaredByteCount = 0;
    let unpackedByteCount = 0;

    // read-excel-file allocates the declared size, which can also be absent or false.
    async function readEntry(entry) {
      declaredByteCount += entry.vars.uncompressedSize ?? 0;
      if (declaredByteCount > MAX_UNPACKED_BYTES) return resolve(null);
      const chunks = [];
      for await (const chunk of entry) {
        unpackedByteCount += chunk.length;
        if (unpackedByteCount > MAX_UNPACKED_BYTES) return resolve(null);
        chunks.push(chunk);
      }
      return Buffer.concat(chunks);
    }

    Parse()
      .on("entry", (entry) => {
        if (/\.xml(\.rels)?$/.test(entry.path)) filePromises.push(readEntry(entry).catch(reject));
        else entry.autodrain().on("error", reject);
      })
      .on("error", reject)
      .on("finish", () => Promise.all(filePromises).then(resolve))
      .end(bytes);
  });
}

/** Returns the `r` attribute of a row or cell. In read-excel-file, one with a prefix overrides it. */
function getPosition(attributes) {
  return attributes[Object.keys(attributes).findLast((name) => name.endsWith(":r")) ?? "r"];
}

function parseCellAddress(address) {
  const match = CELL_ADDRESS_PATTERN.exec(address);
  if (!match) throw new Error(`Invalid cell address="${address}"`);
  const addLetter = (columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64;
  return { columnNumber: [...match[1]].reduce(addLetter, 0), rowNumber: Number(match[2]) };
}

/** Returns the number of cells from A1 to a sheet's last value. Other XML files have none. */
function countSheetCells(xml) {
  let isSheet = false;
  let rowNumber = 0;
  let columnNumber = 0;
  let rowCount = 0;
  let columnCount = 0;

  const parser = new Parser();
  parser.on("openTag", (qualifiedName, getAttributes) => {
    const tagName = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
    isSheet ||= tagName === "sheetData";
    if (!isSheet) return;
    if (tagName === "row") {
      const declaredRowNumber = Number(getPosition(getAttributes()) ?? 0);
      rowNumber = Math.max(rowNumber + 1, declaredRowNumber);
      // read-excel-file pads a row without a number even if it is empty.
      if (declaredRowNumber === 0) rowCount = rowNumber;
    } else if (tagName === "c") {
      const address = parseCellAddress(getPosition(getAttributes()));
      rowNumber = Math.max(rowNumber, address.rowNumber);
      columnNumber = address.columnNumber;
    } else if (tagName === "v" || tagName === "is") {
      rowCount = rowNumber;
      columnCount = Math.max(columnCount, columnNumber);
    }
  });
  parser.parse(xml);
  if (!(rowNumber <= MAX_EXCEL_ROW_NUMBER)) throw new Error(`Invalid rowNumber=${rowNumber}`);
  return rowCount * columnCount;
}

/** Returns false for a workbook that is too large to read, and rejects for a malformed one. */
export async function isWorkbookWithinLimits(bytes) {
  const files = await unpackXmlFiles(bytes);
  return (
    files !== null && files.every((file) => countSheetCells(String(file)) <= MAX_SHEET_CELL_COUNT)
  );
}
