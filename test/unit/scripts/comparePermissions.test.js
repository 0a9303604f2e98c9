import {
  findAndroidViolations,
  findIosViolations,
} from "../../../scripts/checks/comparePermissions.js";

const RECORD_AUDIO = { "android:name": "android.permission.RECORD_AUDIO" };
const PURPOSE_TEXT = "Sentby scans redemption codes.";

test("reports an Android permission that is not allowed", () => {
  expect(findAndroidViolations([RECORD_AUDIO])).toEqual([expect.stringContaining("RECORD_AUDIO")]);
});

test("ignores an Android permission that the manifest removes", () => {
  expect(findAndroidViolations([{ ...RECORD_AUDIO, "tools:node": "remove" }])).toEqual([]);
});

test("accepts an allowed iOS permission with its own purpose text", () => {
  expect(findIosViolations({ NSCameraUsageDescription: PURPOSE_TEXT })).toEqual([]);
});

test("reports an iOS permission that is not allowed", () => {
  expect(findIosViolations({ NSMicrophoneUsageDescription: PURPOSE_TEXT })).toEqual([
    expect.stringContaining("NSMicrophoneUsageDescription"),
  ]);
});

test("reports Expo's default purpose text", () => {
  const infoPlist = { NSCameraUsageDescription: "Allow $(PRODUCT_NAME) to access your camera" };

  expect(findIosViolations(infoPlist)).toEqual([expect.stringContaining("purpose text")]);
});

test("reports both iOS permissions that share a purpose text", () => {
  const infoPlist = {
    NSCameraUsageDescription: PURPOSE_TEXT,
    NSContactsUsageDescription: PURPOSE_TEXT,
  };

  expect(findIosViolations(infoPlist)).toHaveLength(2);
});
