import { getReactNativePersistence } from "firebase/auth";

import { createSecureStorage } from "./createSecureStorage";

/** Keeps the Firebase Auth session in the keychain (iOS) or keystore (Android). */
export function createAuthPersistence(secureStore) {
  return getReactNativePersistence(createSecureStorage(secureStore));
}
