import { getContacts } from "../contracts/contacts.js";
import { createUnkeyedHash } from "../core/crypto.js";

// The record index maps a key, such as `{ nameKey }`, to the records that have it. An operation can
// fetch an index document in the same round trip as its other documents, which a query cannot join.

function listRedemptionKeys({ code, contentId, customerId, contactKeys }) {
  return [
    { code },
    { contentId, customerId },
    ...contactKeys.map((contactKey) => ({ contactKey })),
  ];
}

const keyListersByCollection = {
  customers: ({ nameKey, erased }) => (erased ? [] : [{ nameKey }]),
  dealSaves: ({ contentId, customerId }) => [{ contentId, customerId }],
  redemptions: listRedemptionKeys,
};

export const INDEXED_COLLECTION_NAMES = Object.keys(keyListersByCollection);

/** 64 bits tell the contacts of one index document apart. */
export function hashContact(contact) {
  return createUnkeyedHash(contact).slice(0, 16);
}

/** Returns a `{ key, entry }` for each index document that lists `record`, which may be null. */
export function listIndexEntries(collectionName, record) {
  const keys = (record && keyListersByCollection[collectionName]?.(record)) ?? [];
  return keys.map((key) => ({
    key,
    entry: {
      collectionName,
      id: record.id,
      contactHashes: getContacts(record).map(hashContact),
    },
  }));
}
