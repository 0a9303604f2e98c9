import iconv from "iconv-lite";
import { parseCustomerFile } from "sentby-functions/customerFiles/parseCustomerFile.js";
import writeExcelFile from "write-excel-file/node";

const CLEAN_TEXT =
  "Name,Phone,Email\nRenée Müller,5035550104,renee@example.com\nBo Chen,,bo@example.com\n";
const EXPECTED_CUSTOMERS = [
  { name: "Renée Müller", phone: "+15035550104", email: "renee@example.com", optedOut: false },
  { name: "Bo Chen", phone: null, email: "bo@example.com", optedOut: false },
];

function parseFile(content, columnFields) {
  return parseCustomerFile(Buffer.from(content), { countryCode: "US", columnFields });
}

test.each([
  ["semicolons", CLEAN_TEXT.replaceAll(",", ";")],
  ["tabs", CLEAN_TEXT.replaceAll(",", "\t")],
  ["pipes", CLEAN_TEXT.replaceAll(",", "|")],
  ["mixed line ends", CLEAN_TEXT.replace("\n", "\r\n")],
  ["an upper-case header", CLEAN_TEXT.replace("Name,Phone,Email", "NAME,PHONE,EMAIL")],
  ["title rows", `Customer list\nJanuary 2027\n\n${CLEAN_TEXT}`],
  [
    "title rows and semicolons",
    `Customers\nJanuary 11, 2027\n\n${CLEAN_TEXT.replaceAll(",", ";")}`,
  ],
  ["empty rows", CLEAN_TEXT.replaceAll("\n", "\n,,\n\n")],
  ["empty lines and semicolons", CLEAN_TEXT.replaceAll(",", ";").replaceAll("\n", "\n\n\n")],
  ["a total row", `${CLEAN_TEXT}Total,2,\n`],
  ["a repeated header", `${CLEAN_TEXT}Name,Phone,Email\n`],
  ["a number with a decimal", CLEAN_TEXT.replace("5035550104", "5035550104.0")],
  ["a number with an exponent", CLEAN_TEXT.replace("5035550104", "5.035550104E+09")],
  ["a byte order mark", `\uFEFF${CLEAN_TEXT}`],
  ["UTF-16", iconv.encode(CLEAN_TEXT, "utf-16le", { addBOM: true })],
  ["Windows-1252", iconv.encode(CLEAN_TEXT, "windows-1252")],
])("reads a file with %s like a clean one", async (_, content) => {
  expect(await parseFile(content)).toMatchObject({
    customers: EXPECTED_CUSTOMERS,
    rejectedRows: [],
  });
});

test("reads an Excel workbook with numeric phone cells", async () => {
  const workbook = await writeExcelFile([
    ["Name", "Phone", "Email"],
    ["Renée Müller", 5035550104, "renee@example.com"],
    ["Bo Chen", null, "bo@example.com"],
  ]).toBuffer();

  expect((await parseFile(workbook)).customers).toEqual(EXPECTED_CUSTOMERS);
});

test("numbers a workbook's rejected rows as the sheet does", async () => {
  const workbook = await writeExcelFile([
    [null],
    ["Name", "Phone"],
    [null],
    ["Cy", "555"],
  ]).toBuffer();

  expect((await parseFile(workbook)).rejectedRows).toMatchObject([{ rowNumber: 4 }]);
});

test("prefers the number that a label column calls mobile", async () => {
  const { customers } = await parseFile(
    "Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nAna,Home,5035550191,Mobile,5035550101",
  );

  expect(customers[0].phone).toBe("+15035550101");
});

test("rejects a number that a spreadsheet has rounded", async () => {
  const { rejectedRows } = await parseFile("Name,Phone\nAna Ruiz,5.03556E+09");

  expect(rejectedRows).toEqual([
    {
      rowNumber: 2,
      reason: "invalid_contact",
      message: "“5.03556E+09” isn’t a full phone number.",
    },
  ]);
});

test("reports the invalid contact of a row that has another valid one", async () => {
  const { customers, warningRows } = await parseFile("Name,Phone,Email\nAna,555,ana@example.com");

  expect(customers).toMatchObject([{ phone: null, email: "ana@example.com" }]);
  expect(warningRows).toEqual([{ rowNumber: 2, message: "“555” isn’t a full phone number." }]);
});

test("offers the columns for assignment when none is recognized as a name", async () => {
  await expect(parseFile("Kunde,Handy\nAna Ruiz,5035550101")).rejects.toMatchObject({
    details: {
      reason: "name_column_missing",
      columns: [
        { header: "Kunde", sample: "Ana Ruiz" },
        { header: "Handy", sample: "5035550101" },
      ],
    },
  });
});

test("keeps the first row of a file without a header", async () => {
  const { customers } = await parseFile("Ana,5035550101\nBo,5035550102", { 0: "name", 1: "phone" });

  expect(customers.map(({ name }) => name)).toEqual(["Ana", "Bo"]);
});

test.each([
  ["file_empty", "Name,Phone\n"],
  ["too_many_rows", `Name\n${"Ana\n".repeat(20_001)}`],
  ["unclosed_quote", 'Name,Phone\n"Ana,5035550101\nBo,5035550102'],
  ["file_unreadable", "PK\x03\x04 not a workbook"],
])("refuses a file with reason %s", async (reason, content) => {
  await expect(parseFile(content)).rejects.toMatchObject({ details: { reason } });
});
