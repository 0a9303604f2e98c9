// Some iOS versions refuse values over 2,048 bytes, and a code point takes up to 4 bytes.
const CHUNK_PATTERN = /[^]{1,500}/gu;

/** SecureStore keys match /^[\w.-]+$/. "-" escapes other characters and "." precedes a suffix. */
function encodeKey(key) {
  return key.replace(/\W/g, (character) => `-${character.charCodeAt(0).toString(16)}-`);
}

function getChunkKeys(key, { slot, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${slot}.${index}`);
}

/**
 * Adapts expo-secure-store to the AsyncStorage methods that Firebase Auth uses.
 *
 * A value is stored as chunks plus a manifest. Writes alternate between two slots and replace the
 * manifest last, so a write that is interrupted leaves the previous value readable.
 */
export function createSecureStorage(secureStore) {
  let lastTask = Promise.resolve();

  // Each operation takes several native calls, which must not interleave with another's.
  function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  async function readManifest(key) {
    return JSON.parse(await secureStore.getItemAsync(encodeKey(key)));
  }

  function deleteChunks(key, manifest) {
    const chunkKeys = manifest ? getChunkKeys(key, manifest) : [];
    return Promise.all(chunkKeys.map((chunkKey) => secureStore.deleteItemAsync(chunkKey)));
  }

  async function readValue(key) {
    const manifest = await readManifest(key);
    if (!manifest) return null;
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey) => secureStore.getItemAsync(chunkKey)),
    );
    return chunks.includes(null) ? null : chunks.join("");
  }

  async function writeValue(key, value) {
    const previousManifest = await readManifest(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const manifest = { slot: previousManifest?.slot === 0 ? 1 : 0, chunkCount: chunks.length };
    for (const [index, chunkKey] of getChunkKeys(key, manifest).entries()) {
      await secureStore.setItemAsync(chunkKey, chunks[index]);
    }
    await secureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest));
    await deleteChunks(key, previousManifest);
  }

  async function deleteValue(key) {
    const manifest = await readManifest(key);
    await secureStore.deleteItemAsync(encodeKey(key));
    await deleteChunks(key, manifest);
  }

  return {
    getItem: (key) => enqueueTask(() => readValue(key)),
    setItem: (key, value) => enqueueTask(() => writeValue(key, value)),
    removeItem: (key) => enqueueTask(() => deleteValue(key)),
  };
}
