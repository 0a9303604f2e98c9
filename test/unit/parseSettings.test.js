import { parseSettings } from "../../src/services/parseSettings.js";

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "sentby-production",
  EXPO_PUBLIC_FIREBASE_APP_ID: "1:1:web:1",
  EXPO_PUBLIC_PAGES_BASE_URL: "https://reviews.example.com/",
  EXPO_PUBLIC_BILLING_START_URL: "https://billing.example.com/start",
  EXPO_PUBLIC_BILLING_MANAGE_URL: "https://billing.example.com/manage",
  EXPO_PUBLIC_PLAN_PRICE_LABEL: "$29",
  EXPO_PUBLIC_SUPPORT_EMAIL: "support@example.com",
};

test.each(Object.keys(VALID_ENVIRONMENT))("names %s when it is missing", (variableName) => {
  const environment = { ...VALID_ENVIRONMENT, [variableName]: undefined };

  expect(() => parseSettings(environment)).toThrow(`${variableName} is not set`);
});

test("treats an empty value as missing", () => {
  const environment = { ...VALID_ENVIRONMENT, EXPO_PUBLIC_SUPPORT_EMAIL: "" };

  expect(() => parseSettings(environment)).toThrow("EXPO_PUBLIC_SUPPORT_EMAIL is not set");
});

test("rejects a page address without https", () => {
  const environment = { ...VALID_ENVIRONMENT, EXPO_PUBLIC_PAGES_BASE_URL: "http://example.com" };

  expect(() => parseSettings(environment)).toThrow("must be an https URL");
});

test("removes the trailing slash from the pages address", () => {
  const settings = parseSettings(VALID_ENVIRONMENT);

  expect(settings.EXPO_PUBLIC_PAGES_BASE_URL).toBe("https://reviews.example.com");
});

describe.each(["EXPO_PUBLIC_PRIVACY_POLICY_URL", "EXPO_PUBLIC_TERMS_URL"])("%s", (variableName) => {
  test("is optional", () => {
    const settings = parseSettings({ ...VALID_ENVIRONMENT, [variableName]: "" });

    expect(settings[variableName]).toBeUndefined();
  });

  test("must use https", () => {
    const environment = { ...VALID_ENVIRONMENT, [variableName]: "http://example.com" };

    expect(() => parseSettings(environment)).toThrow(`${variableName} must be an https URL`);
  });
});
