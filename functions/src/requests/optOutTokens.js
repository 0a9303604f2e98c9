import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { createKeyedHash } from "../core/crypto.js";

// An opt-out token is the messaged contact, encrypted with a key of the business. It depends on no
// stored record, so it never expires and outlives a merged or erased customer.

const CIPHER_NAME = "aes-256-gcm";
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function deriveKey({ services, business }) {
  return Buffer.from(createKeyedHash(services, "optOutKey", business.id), "hex");
}

export function createOptOutToken(scope, contact) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(CIPHER_NAME, deriveKey(scope), iv);
  const ciphertext = Buffer.concat([cipher.update(contact, "utf8"), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString("base64url");
}

/** Returns the contact in `token`, or null if `scope.business` did not issue the token. */
export function readOptOutToken(scope, token) {
  const bytes = Buffer.from(token, "base64url");
  const ciphertext = bytes.subarray(IV_LENGTH + TAG_LENGTH);
  if (ciphertext.length === 0) return null;
  const decipher = createDecipheriv(CIPHER_NAME, deriveKey(scope), bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  try {
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString("utf8");
  } catch {
    // `final` throws when the authentication tag does not match.
    return null;
  }
}
