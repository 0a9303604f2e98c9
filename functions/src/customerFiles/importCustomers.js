import { chunk, uniq } from "es-toolkit";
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
 * Gives each customer an id derived from its row and drops those that exist, so that overlapping
 * imports create one record, and a customer who was edited or erased since does not come back.
 */
async function findUnsavedCustomers(scope, customers) {
  const candidates = customers.map((customer) => {
    const hash = createKeyedHash(scope.services, scope.business.id, listDuplicateKeys(customer));
    return { ...customer, id: hash.slice(0, 24) };
  });
  const references = candidates.map(({ id }) => getCollection(scope, "customers").doc(id));
  const storedCustomers = await getDocuments(scope, references);
  return candidates.filter((_, index) => storedCustomers[index] === null);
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
  const newCustomers = removeDuplicates(customers, await loadNamesakes(scope, customers));
  const optedOutContacts = new Set(customers.filter((row) => row.optedOut).flatMap(getContacts));
  const isOptedOut = await loadOptOutCheck(scope, optedOutContacts);

  // Opt-outs come first, so that an interrupted import leaves nobody open to a message.
  for (const contacts of dryRun ? [] : chunk([...optedOutContacts], CHUNK_SIZE)) {
    await runTransaction(scope, (chunkScope) => optOutContacts(chunkScope, contacts));
  }
  const createdCustomers = [];
  for (const rows of chunk(newCustomers, CHUNK_SIZE)) {
    const createdRows = dryRun
      ? await findUnsavedCustomers(scope, rows)
      : await runTransaction(scope, (chunkScope) => saveCustomers(chunkScope, rows, isOptedOut));
    createdCustomers.push(...createdRows);
  }

  return {
    ...report,
    createdCount: createdCustomers.length,
    duplicateCount: customers.length - createdCustomers.length,
    optedOutCount: createdCustomers.filter(({ optedOut }) => optedOut).length,
    previewCustomers: createdCustomers.slice(0, PREVIEW_CUSTOMER_COUNT),
  };
}
