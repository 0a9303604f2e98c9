import { parseTownList } from "../utils/townList";

/** Parses the result of `readTownList()` on first use. A failed read is retried on the next. */
export function createTownsService(readTownList) {
  let townsPromise = null;
  return {
    loadTowns() {
      townsPromise ??= readTownList()
        .then(parseTownList)
        .catch((error) => {
          townsPromise = null;
          throw error;
        });
      return townsPromise;
    },
  };
}
