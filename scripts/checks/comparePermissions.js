const ALLOWED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.READ_CONTACTS",
  "android.permission.VIBRATE",
];

const ALLOWED_IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSContactsUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

// Expo's config plugins fill in "Allow $(PRODUCT_NAME) to access ..." when no text is configured.
const DEFAULT_PURPOSE_PATTERN = /^Allow \$\(PRODUCT_NAME\)/;

/** @param {Record<string, string>[]} permissionAttributes One object per `<uses-permission>`. */
export function findAndroidViolations(permissionAttributes) {
  return permissionAttributes
    .filter((attributes) => attributes["tools:node"] !== "remove")
    .map((attributes) => attributes["android:name"])
    .filter((name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name))
    .map((name) => `Android permission ${name} is not in ALLOWED_ANDROID_PERMISSIONS.`);
}

export function findIosViolations(infoPlist) {
  const permissions = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  return permissions.flatMap(([key, purposeText]) => {
    if (!ALLOWED_IOS_PERMISSIONS.includes(key)) {
      return [`iOS permission ${key} is not in ALLOWED_IOS_PERMISSIONS.`];
    }
    const isShared = permissions.some(
      ([otherKey, text]) => otherKey !== key && text === purposeText,
    );
    if (!purposeText || isShared || DEFAULT_PURPOSE_PATTERN.test(purposeText)) {
      return [`iOS permission ${key} needs its own purpose text, but has "${purposeText}".`];
    }
    return [];
  });
}
