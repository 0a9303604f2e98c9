import { createUnkeyedHash } from "../core/crypto.js";

// An index document is `{ entries }`, or `{ isOverflowing: true }` once it has had too many.

export function getIndexCollection({ services, business }) {
  return services.firestore.collection(`businesses/${business.id}/recordIndex`);
}

export function getIndexReference(scope, key) {
  const keyText = JSON.stringify(key, Object.keys(key).sort());
  return getIndexCollection(scope).doc(createUnkeyedHash(keyText));
}

/** Adds the index documents of `keys` to the next round trip. */
export function preloadIndexDocuments(scope, ...keys) {
  scope.transaction.preload(...keys.map((key) => getIndexReference(scope, key)));
}
