/** The part of the Web Storage interface that the fakes use, held in memory. */
export function createMemoryStore() {
  const values = new Map();
  return {
    get length() {
      return values.size;
    },
    key: (index) => [...values.keys()][index] ?? null,
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

export function getStoreKeys(store, prefix) {
  return Array.from({ length: store.length }, (_, index) => store.key(index))
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}
