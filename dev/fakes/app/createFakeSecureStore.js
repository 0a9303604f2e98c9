const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTE_COUNT = 2048;

function assertValidKey(key) {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(`SecureStore key must match ${KEY_PATTERN}; received "${key}"`);
  }
}

/** expo-secure-store, with its key syntax and the value limit of some iOS versions. */
export function createFakeSecureStore() {
  const values = new Map();
  return {
    values,

    async getItemAsync(key) {
      assertValidKey(key);
      return values.get(key) ?? null;
    },

    async setItemAsync(key, value) {
      assertValidKey(key);
      const bytes = new TextEncoder().encode(value);
      if (typeof value !== "string" || bytes.length > MAX_VALUE_BYTE_COUNT) {
        throw new Error(
          `SecureStore value must be a string of at most ${MAX_VALUE_BYTE_COUNT} bytes; key=${key}`,
        );
      }
      // The UTF-8 round trip corrupts a split surrogate pair, as the native store does.
      values.set(key, new TextDecoder().decode(bytes));
    },

    async deleteItemAsync(key) {
      assertValidKey(key);
      values.delete(key);
    },
  };
}
