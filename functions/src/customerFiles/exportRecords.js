import { FieldPath } from "firebase-admin/firestore";
import Papa from "papaparse";
import { formatPhone } from "../contracts/contacts.js";
import { toDateTime } from "../contracts/formatting.js";
import { queryDocuments } from "../core/documents.js";
import { getCollection } from "../core/records.js";

const PAGE_SIZE = 2000;
/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_START = /^[=+\-@\t\r]/;

const TEXT_STATUS_LABELS = {
  none: "",
  awaiting: "Awaiting approval",
  approved: "Published",
  hidden: "Hidden",
};

const formatYesNo = (value) => (value ? "Yes" : "No");

const EXPORTS_BY_KIND = {
  customers: {
    collectionName: "customers",
    timeField: "createdAt",
    timeHeader: "Added",
    columns: {
      Name: (customer) => customer.name,
      Phone: ({ phone }, business) => phone && formatPhone(phone, business.countryCode),
      Email: (customer) => customer.email,
      "Opted out": (customer) => formatYesNo(customer.optedOut),
      Reviews: (customer) => customer.reviewCount,
    },
  },
  reviews: {
    collectionName: "reviews",
    timeField: "createdAt",
    timeHeader: "Date",
    columns: {
      Customer: (review) => review.customerName,
      Stars: (review) => review.stars,
      Text: (review) => review.text,
      "Text status": (review) => TEXT_STATUS_LABELS[review.textStatus],
      Reported: (review) => formatYesNo(review.reported),
      Reply: (review) => review.reply?.text,
    },
  },
  referrals: {
    collectionName: "referralAnswers",
    timeField: "answeredAt",
    timeHeader: "Date",
    columns: {
      Customer: (answer) => answer.customerName,
      "Sent by": (answer) => answer.referrerName ?? answer.referrerText,
      "Sent by a customer": (answer) => formatYesNo(answer.referrerCustomerId),
    },
  },
};

/** Returns one page of a CSV file. The caller joins `csvText` until `nextCursor` is null. */
export async function exportRecords(scope) {
  const { business, input } = scope;
  const { collectionName, timeField, timeHeader, columns } = EXPORTS_BY_KIND[input.kind];
  const orderedQuery = getCollection(scope, collectionName)
    .orderBy(timeField)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  const query = input.cursor
    ? orderedQuery.startAfter(input.cursor.time, input.cursor.id)
    : orderedQuery;
  const records = await queryDocuments(scope, query);

  const rows = records
    .filter((record) => collectionName !== "customers" || !record.erased)
    .map((record) => [
      ...Object.values(columns).map((getValue) => getValue(record, business)),
      toDateTime(record[timeField], business.timeZone).toFormat("yyyy-LL-dd HH:mm"),
    ]);
  if (!input.cursor) rows.unshift([...Object.keys(columns), timeHeader]);
  const lines = rows.map((row) => `${Papa.unparse([row], { escapeFormulae: FORMULA_START })}\r\n`);

  const lastRecord = records.length === PAGE_SIZE ? records.at(-1) : null;
  return {
    csvText: (input.cursor ? "" : BYTE_ORDER_MARK) + lines.join(""),
    nextCursor: lastRecord && { time: lastRecord[timeField], id: lastRecord.id },
  };
}
