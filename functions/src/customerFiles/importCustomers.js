import { chunk, sortBy, uniq } from "es-toolkit";
import { getContacts } from "../contracts/contacts.js";
import { foldText } from "../contracts/text.js";
import { createKeyedHash } from "../core/crypto.js";
import { getDocuments, queryDocuments } from "../core/documents.js";
import { findRecord, getCollection } from "../core/records.js";
import { runTransaction } from "../core/transactions.js";
import { getContactStateReference, optOutContacts } from "../customers/contactStates.js";
import { createCustomerRecord } from "../customers/customerRecords.js";

const CHUNK_SIZE = 400;
const MAX_IN_FILTER_SIZE = 30;
const PREVIEW_CUSTOMER_COUNT = 3;

/** Two customers are duplicates when they share one of these: the name with any one contact. */
function listDuplicateKeys(customer) {
  const nameKey = foldText(customer.name);
  const contacts = getContacts(customer);
  return contacts.length > 0 ? contacts.map((contact) => `${nameKey}|${contact}`) : [nameKey];
}

/** Returns the stored customers that could duplicate one of `customers`. */
async function loadNamesakes(scope, customers) {
  const nameKeys = uniq(customers.map(({ name }) => foldText(name)));
  const summary = await findRecord(scope, "totals", "summary");
  const allCustomers = getCollection(scope, "customers").select("name", "phone", "email");
  // For a file of about the business's own size, one scan is faster than hundreds of queries.
  const queries =
    (summary?.customerCount ?? 0) < 10 * nameKeys.length
      ? [allCustomers]
      : chunk(nameKeys, MAX_IN_FILTER_SIZE).map((keys) =>
          allCustomers.where("nameKey", "in", keys),
        );
  return (await Promise.all(queries.map((query) => queryDocuments(scope, query)))).flat();
}

function removeDuplicates(customers, storedCustomers) {
  const seenKeys = new Set();
  const addKeys = (customer) =>
    [foldText(customer.name), ...listDuplicateKeys(customer)].forEach((key) => seenKeys.add(key));
  storedCustomers.forEach(addKeys);
  return customers.filter((customer) => {
    if (listDuplicateKeys(customer).some((key) => seenKeys.has(key))) return false;
    addKeys(customer);
    return true;
  });
}

/** Returns whether a contact opted out, in `fileContacts` or earlier. */
async function loadOptOutCheck(scope, fileContacts) {
  const query = getCollection(scope, "contactStates").where("optedOut", "==", true).select();
  const storedIds = new Set((await queryDocuments(scope, query)).map(({ id }) => id));
  return (contact) =>
    fileContacts.has(contact) ||
    (storedIds.size > 0 && storedIds.has(getContactStateReference(scope, contact).id));
}

/**
 * The id derives from the row, so that overlapping imports create one record, and a customer who
 * was edited or erased since does not come back.
 */
function addCustomerId(scope, customer) {
  const hash = createKeyedHash(scope.services, scope.business.id, listDuplicateKeys(customer));
  return { ...customer, id: hash.slice(0, 24) };
}

async function findUnsavedCustomers(scope, customers) {
  const references = customers.map(({ id }) => getCollection(scope, "customers").doc(id));
  const storedCustomers = await getDocuments(scope, references);
  return customers.filter((_, index) => storedCustomers[index] === null);
}

/** Namesakes share an index document, which a chunk writes once for all of them. */
function chunkByName(customers) {
  return chunk(sortBy(customers, [({ name }) => name.toLowerCase()]), CHUNK_SIZE);
}

async function saveCustomers(scope, customers, isOptedOut) {
  const unsavedCustomers = await findUnsavedCustomers(scope, customers);
  for (const customer of unsavedCustomers) {
    createCustomerRecord(scope, {
      ...customer,
      optedOut: customer.optedOut || getContacts(customer).some(isOptedOut),
      // An import must not push the people served lately out of "Recent customers".
      lastActivityAt: scope.business.createdAt,
    });
  }
  return unsavedCustomers;
}

export async function importCustomers(scope) {
  const { fileBase64, dryRun, columnFields } = scope.input;
  // Loaded on demand: the parsers would slow the cold start of every operation.
  const { parseCustomerFile } = await import("./parseCustomerFile.js");
  const { customers, ...report } = await parseCustomerFile(Buffer.from(fileBase64, "base64"), {
    countryCode: scope.business.countryCode,
    columnFields,
  });
  const newCustomers = removeDuplicates(customers, await loadNamesakes(scope, customers)).map(
    (customer) => addCustomerId(scope, customer),
  );
  const optedOutContacts = new Set(customers.filter((row) => row.optedOut).flatMap(getContacts));
  const isOptedOut = await loadOptOutCheck(scope, optedOutContacts);

  // Opt-outs come first, so that an interrupted import leaves nobody open to a message.
  for (const contacts of dryRun ? [] : chunk([...optedOutContacts], CHUNK_SIZE)) {
    await runTransaction(scope, (chunkScope) => optOutContacts(chunkScope, contacts));
  }
  const createdIds = new Set();
  for (const rows of chunkByName(newCustomers)) {
    const createdRows = dryRun
      ? await findUnsavedCustomers(scope, rows)
      : await runTransaction(scope, (chunkScope) => saveCustomers(chunkScope, rows, isOptedOut));
    createdRows.forEach(({ id }) => createdIds.add(id));
  }
  const createdCustomers = newCustomers.filter(({ id }) => createdIds.has(id));

  return {
    ...report,
    createdCount: createdCustomers.length,
    duplicateCount: customers.length - createdCustomers.length,
    optedOutCount: createdCustomers.filter(({ optedOut }) => optedOut).length,
    previewCustomers: createdCustomers.slice(0, PREVIEW_CUSTOMER_COUNT),
  };
}
