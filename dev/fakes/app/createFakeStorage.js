import { assertString } from "./assertString";
import { createMemoryStore, getStoreKeys } from "./createMemoryStore";

const KEY_PREFIX = "storage:";
// Android's AsyncStorage limits, measured here in characters.
const MAX_ENTRY_LENGTH = 2 * 1024 * 1024;
const MAX_TOTAL_LENGTH = 6 * 1024 * 1024;

/** AsyncStorage over `store`, which has the Web Storage interface. */
export function createFakeStorage(store = createMemoryStore()) {
  const getKeys = () => getStoreKeys(store, KEY_PREFIX);
  const readValue = (key) => store.getItem(KEY_PREFIX + key);
  const deleteValue = (key) => store.removeItem(KEY_PREFIX + key);

  return {
    getItem: async (key) => readValue(key),

    async setItem(key, value) {
      assertString("key", key);
      assertString("value", value);
      const totalLength = getKeys()
        .filter((otherKey) => otherKey !== key)
        .reduce((sum, otherKey) => sum + readValue(otherKey).length, value.length);
      if (value.length > MAX_ENTRY_LENGTH || totalLength > MAX_TOTAL_LENGTH) {
        throw new Error(
          `Storage is full: key=${key}, valueLength=${value.length}, totalLength=${totalLength}`,
        );
      }
      store.setItem(KEY_PREFIX + key, value);
    },

    async removeItem(key) {
      deleteValue(key);
    },
    getAllKeys: async () => getKeys(),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => keys.forEach(deleteValue),
    clear: async () => getKeys().forEach(deleteValue),
  };
}
