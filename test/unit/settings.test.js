import { getClientAddress } from "sentby-functions/core/rateLimits.js";
import { parseSettings } from "sentby-functions/services/settings.js";

const ENVIRONMENT = {
  PAGES_BASE_URL: "https://sentby.example.com/",
  MAIL_FROM_ADDRESS: "hello@sentby.example.com",
  SMTP_URL: "smtps://user:password@smtp.example.com:465",
  HASH_SECRET: "h".repeat(32),
  BILLING_WEBHOOK_SECRET: "b".repeat(32),
};

describe("parseSettings", () => {
  test.each(Object.keys(ENVIRONMENT))("names %s when it is missing", (name) => {
    expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
  });

  test("removes the trailing slash of the pages address", () => {
    expect(parseSettings(ENVIRONMENT).pagesBaseUrl).toBe("https://sentby.example.com");
  });

  test("names the missing token of a configured SMS gateway", () => {
    const environment = { ...ENVIRONMENT, SMS_GATEWAY_URL: "https://sms.example.com" };

    expect(() => parseSettings(environment)).toThrow("SMS_GATEWAY_TOKEN");
  });

  test("configures no SMS gateway for an empty address", () => {
    expect(parseSettings({ ...ENVIRONMENT, SMS_GATEWAY_URL: "" }).smsGateway).toBeNull();
  });
});

describe("getClientAddress", () => {
  test.each([
    [1, "192.0.2.3"],
    [2, "192.0.2.2"],
  ])("ignores forged entries behind %i trusted proxies", (trustedProxyCount, expectedAddress) => {
    const request = { headers: { "x-forwarded-for": "192.0.2.1, 192.0.2.2, 192.0.2.3" } };

    expect(getClientAddress(request, trustedProxyCount)).toBe(expectedAddress);
  });
});
