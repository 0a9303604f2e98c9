const APP_ID = "com.sentby.app";
const CAMERA_PURPOSE = "Sentby uses the camera to scan a customer’s deal code.";

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

export default {
  name: "Sentby",
  slug: "sentby",
  version: "1.2.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "src/assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Saved lists hold customers' contact details, which must not reach a device backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "src/assets/adaptive-icon-foreground.png",
      monochromeImage: "src/assets/adaptive-icon-foreground.png",
      backgroundImage: "src/assets/adaptive-icon-background.png",
    },
    // Added by the project template or by a library, and never used by the app.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-mail-composer",
    [
      "expo-camera",
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-contacts",
      {
        contactsPermission:
          "Sentby fills in the name, phone and email of the contact you pick, so you can ask for a review or invite a teammate.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Sentby uses the photo you pick as your logo or in a post.",
        // `false` would remove the camera permission that expo-camera needs.
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Sentby uses your location to set your service area and find business groups nearby.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "src/assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: "#4150D8",
        dark: { backgroundColor: "#10152A" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};
