import { assertString } from "./assertString";
import { createMemoryStore, getStoreKeys } from "./createMemoryStore";

const KEY_PREFIX = "file:";

/** The document directory over `store`, which has the Web Storage interface. */
export function createFakeFiles(store = createMemoryStore()) {
  return {
    async writeBase64(fileName, base64) {
      assertString("base64", base64);
      if (fileName.includes("/")) {
        throw new Error(`fileName must not contain a directory; received "${fileName}"`);
      }
      store.setItem(KEY_PREFIX + fileName, base64);
    },
    readBase64: async (fileName) => store.getItem(KEY_PREFIX + fileName),
    async deleteFile(fileName) {
      store.removeItem(KEY_PREFIX + fileName);
    },
    getFileNames: () => getStoreKeys(store, KEY_PREFIX),
  };
}
