import { Camera } from "expo-camera";

import { createPermissionMethods } from "./createPermissionMethods";

export const camera = createPermissionMethods(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
