/**
 * The configurable outcome of a fake call. `getResult` rejects when the result is an Error, and
 * falls back to `getDefaultResult` while the result is undefined.
 */
export function createFakeResult(getDefaultResult) {
  let result;
  return {
    async getResult(...parameters) {
      if (result instanceof Error) throw result;
      return result === undefined ? getDefaultResult(...parameters) : result;
    },

    setResult(nextResult) {
      result = nextResult;
    },
  };
}
