import { deflateRawSync } from "node:zlib";
import { readRows } from "sentby-functions/customerFiles/readRows.js";
import { MAX_UNPACKED_BYTES } from "sentby-functions/customerFiles/workbookLimits.js";
import writeExcelFile from "write-excel-file/node";

const TOO_LARGE = { details: { reason: "workbook_too_large" } };
const UNREADABLE = { details: { reason: "file_unreadable" } };

function createWorkbook(rows = [["Name"], ["Ana Ruiz"]]) {
  return writeExcelFile(rows).toBuffer();
}

/** Returns a workbook that starts with one more XML file, whose header declares `declaredSize`. */
async function createWorkbookWithFile(content, declaredSize = content.length) {
  const fileName = Buffer.from("xl/worksheets/sheet2.xml");
  const compressedContent = deflateRawSync(content, { level: 1 });
  const header = Buffer.alloc(30);
  header.write("PK\x03\x04");
  header.writeUInt16LE(8, 8); // The compression method is deflate.
  header.writeUInt32LE(compressedContent.length, 18);
  header.writeUInt32LE(declaredSize, 22);
  header.writeUInt16LE(fileName.length, 26);
  return Buffer.concat([header, fileName, compressedContent, await createWorkbook()]);
}

function createWorkbookWithSheet(rowsXml) {
  return createWorkbookWithFile(
    `<worksheet><dimension ref="A1:XFD1048576"/><sheetData>${rowsXml}</sheetData></worksheet>`,
  );
}

test("refuses a workbook that declares more than the unpacked size limit", async () => {
  const workbook = await createWorkbookWithFile("", MAX_UNPACKED_BYTES + 1);

  await expect(readRows(workbook)).rejects.toMatchObject(TOO_LARGE);
});

test("refuses a workbook that unpacks past the limit while it declares less", async () => {
  const workbook = await createWorkbookWithFile(Buffer.alloc(MAX_UNPACKED_BYTES + 1, " "), 10);

  await expect(readRows(workbook)).rejects.toMatchObject(TOO_LARGE);
});

test("refuses a workbook whose cells repeat one shared string past the limit", async () => {
  const workbook = await createWorkbook(Array(3500).fill(["x".repeat(32_000)]));

  await expect(readRows(workbook)).rejects.toMatchObject(TOO_LARGE);
});

test.each([
  ["a value in Excel's last cell", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  [
    "a far-away value under a prefix",
    '<row r="1000"><c r="A1000" x:r="XFD1000"><v>1</v></c></row>',
  ],
  [
    "one wide row and many empty ones",
    `<row><c r="XFD1"><v>1</v></c></row>${"<row/>".repeat(1000)}`,
  ],
])("refuses a workbook with %s", async (_, rowsXml) => {
  const workbook = await createWorkbookWithSheet(rowsXml);

  await expect(readRows(workbook)).rejects.toMatchObject(TOO_LARGE);
});

test("reads a workbook whose declared range and formatted cells reach Excel's last cell", async () => {
  const workbook = await createWorkbookWithSheet(
    '<row r="1"><c r="A1"><v>1</v></c></row><row r="1048576"><c r="XFD1048576" s="1"/></row>',
  );

  expect(await readRows(workbook)).toHaveLength(2);
});

test("refuses a workbook with a row number that Excel cannot have", async () => {
  const workbook = await createWorkbookWithSheet('<row r="1e12"/>');

  await expect(readRows(workbook)).rejects.toMatchObject(UNREADABLE);
});

test("refuses a truncated workbook", async () => {
  const workbook = await createWorkbook();

  await expect(readRows(workbook.subarray(0, 200))).rejects.toMatchObject(UNREADABLE);
});
