import { createUnkeyedHash } from "../core/crypto.js";

// An index document is `{ entries }`, or `{ isOverflowing: true }` once it has had too many.

export function getIndexReference({ services, business }, key) {
  const keyText = JSON.stringify(key, Object.keys(key).sort());
  return services.firestore.doc(
    `businesses/${business.id}/recordIndex/${createUnkeyedHash(keyText)}`,
  );
}

/** Adds the index documents of `keys` to the next round trip. */
export function preloadIndexDocuments(scope, ...keys) {
  scope.transaction.preload(...keys.map((key) => getIndexReference(scope, key)));
}
