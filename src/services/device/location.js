import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { createPermissionMethods } from "./createPermissionMethods";

// getCurrentPositionAsync has no timeout, and indoors a position may never arrive.
const POSITION_TIMEOUT_MS = 15_000;

export const location = {
  ...createPermissionMethods(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),

  getPosition() {
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(
        () => reject(new Error(`getPosition timed out after ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timeoutId));
    });
  },
};
