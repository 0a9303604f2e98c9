import fc from "fast-check";

import { createFakeSecureStore } from "../../dev/fakes/app/createFakeSecureStore.js";
import { createSecureStorage } from "../../src/services/createSecureStorage.js";

const AUTH_KEY = "firebase:authUser:demo-api-key:[DEFAULT]";
const LONG_VALUE = "a".repeat(5000);

let secureStore;
let storage;

beforeEach(() => {
  secureStore = createFakeSecureStore();
  storage = createSecureStorage(secureStore);
});

test("returns null for a key that was never written", async () => {
  expect(await storage.getItem(AUTH_KEY)).toBeNull();
});

test("restores a value over 2 KB under Auth's key after a restart", async () => {
  await storage.setItem(AUTH_KEY, LONG_VALUE);

  expect(await createSecureStorage(secureStore).getItem(AUTH_KEY)).toBe(LONG_VALUE);
});

test("round-trips any key and Unicode value", async () => {
  const keys = fc.string({ unit: "binary", minLength: 1 });
  const values = fc.string({ unit: "binary", maxLength: 2000, size: "max" });

  await fc.assert(
    fc.asyncProperty(keys, values, async (key, value) => {
      await storage.setItem(key, value);
      expect(await storage.getItem(key)).toBe(value);
    }),
    { seed: 1 },
  );
});

test("keeps keys apart that differ only in punctuation", async () => {
  await storage.setItem("user:1", "colon");
  await storage.setItem("user.1", "period");

  expect(await storage.getItem("user:1")).toBe("colon");
});

test("leaves nothing in the store after an overwritten value is removed", async () => {
  await storage.setItem(AUTH_KEY, LONG_VALUE);
  await storage.setItem(AUTH_KEY, "short");

  await storage.removeItem(AUTH_KEY);

  expect(secureStore.values.size).toBe(0);
});

test("keeps the previous value when a write fails midway", async () => {
  await storage.setItem(AUTH_KEY, LONG_VALUE);
  const { setItemAsync } = secureStore;
  secureStore.setItemAsync = (key, value) =>
    key.endsWith(".2") ? Promise.reject(new Error("Keychain is locked")) : setItemAsync(key, value);

  await expect(storage.setItem(AUTH_KEY, "b".repeat(5000))).rejects.toThrow("Keychain is locked");

  expect(await storage.getItem(AUTH_KEY)).toBe(LONG_VALUE);
});

test("keeps the last of two concurrent writes", async () => {
  await Promise.all([storage.setItem(AUTH_KEY, LONG_VALUE), storage.setItem(AUTH_KEY, "last")]);

  expect(await storage.getItem(AUTH_KEY)).toBe("last");
});

test("returns null when a chunk is missing", async () => {
  await storage.setItem(AUTH_KEY, LONG_VALUE);
  const [firstChunkKey] = secureStore.values.keys();
  secureStore.values.delete(firstChunkKey);

  expect(await storage.getItem(AUTH_KEY)).toBeNull();
});
