import { jest } from "@jest/globals";
import { WriteBatch } from "firebase-admin/firestore";

// The Admin SDK stages every write on a WriteBatch, also one of a transaction or a single document.
const WRITE_METHOD_NAMES = ["create", "set", "update", "delete"];

/** Awaits `callback` and returns `{ result?, error?, writtenPaths }`. Never rejects. */
export async function observeWrites(callback) {
  const spies = WRITE_METHOD_NAMES.map((name) => jest.spyOn(WriteBatch.prototype, name));
  const outcome = await callback().then(
    (result) => ({ result }),
    (error) => ({ error }),
  );
  const writtenPaths = spies.flatMap((spy) => spy.mock.calls.map(([{ path }]) => path));
  spies.forEach((spy) => spy.mockRestore());
  return { ...outcome, writtenPaths };
}
