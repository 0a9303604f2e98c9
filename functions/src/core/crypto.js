import { createHash, createHmac, randomBytes } from "node:crypto";

/** Returns 128 random bits as 22 URL-safe characters. */
export function createToken() {
  return randomBytes(16).toString("base64url");
}

/** Returns a hash of `text` in hex. It does not hide a `text` that can be guessed, so never log it. */
export function createUnkeyedHash(text) {
  return createHash("sha256").update(text).digest("hex");
}

/** Returns a keyed hash of `parts` in hex, which is also a valid document id. */
export function createKeyedHash({ settings }, ...parts) {
  return createHmac("sha256", settings.hashSecret).update(JSON.stringify(parts)).digest("hex");
}
