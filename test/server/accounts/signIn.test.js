import { randomUUID } from "node:crypto";
import { jest } from "@jest/globals";
import { logger } from "firebase-functions";
import { CONTACT_FAILURE_LIMIT, CONTACT_SEND_LIMIT } from "sentby-functions/auth/oneTimeCodes.js";
import { requestCode, verifyCode } from "sentby-functions/auth/signIn.js";
import { createUniqueEmail } from "../../support/fixtures.js";
import { createWrongCode, getLatestCode } from "../../support/oneTimeCodes.js";
import { setUpBackend } from "../../support/server/setUpBackend.js";

const backend = setUpBackend();
const { services, clock, mailer, smsSender, createUser } = backend;

const INVALID_CODE = { details: { reason: "invalid_code", fieldName: "code" } };

function sendCode(data, { clientAddress = randomUUID(), ...serviceOverrides } = {}) {
  return requestCode({ ...services, ...serviceOverrides }, { data, clientAddress });
}

async function createCodeFixture(contact = createUniqueEmail()) {
  await sendCode({ contact });
  return { contact, code: getLatestCode(mailer) };
}

async function getVerifiedUserId(data) {
  const { token } = await verifyCode(services, { data });
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url")).uid;
}

async function reachFailureLimit({ contact, code }) {
  for (let count = 0; count < CONTACT_FAILURE_LIMIT.maxCount; count += 1) {
    const tokenPromise = getVerifiedUserId({ contact, code: createWrongCode(code) });
    await expect(tokenPromise).rejects.toMatchObject(INVALID_CODE);
  }
}

function simulateSmtpFailure() {
  mailer.sendError = Object.assign(new Error("connect failed"), { code: "ESOCKET" });
  jest.spyOn(logger, "error").mockImplementationOnce(() => {});
}

describe("requestCode", () => {
  test("emails the code in the text and HTML parts", async () => {
    const { contact, code } = await createCodeFixture();

    expect(mailer.sentMessages).toMatchObject([
      { to: contact, text: expect.stringContaining(code), html: expect.stringContaining(code) },
    ]);
  });

  test("texts a national number in the given country", async () => {
    await sendCode({ contact: "07400 123456", countryCode: "GB" });

    expect(smsSender.sentMessages).toMatchObject([{ to: "+447400123456" }]);
  });

  test("stores neither the code nor the contact", async () => {
    const { contact, code } = await createCodeFixture();

    const storedCodes = await backend.listDocuments("oneTimeCodes");

    expect(JSON.stringify(storedCodes)).not.toMatch(new RegExp(`\\b${code}\\b|${contact}`));
  });

  test("replies the same for a known and an unknown contact", async () => {
    const { contact } = await createUser();

    const knownReply = await sendCode({ contact });

    expect(knownReply).toEqual(await sendCode({ contact: createUniqueEmail() }));
  });

  test.each([null, { contact: "" }, { contact: "555" }, { contact: "a@b" }, { contact: 5 }])(
    "rejects the input %j",
    async (data) => {
      await expect(sendCode(data)).rejects.toMatchObject({ details: { fieldName: "contact" } });
    },
  );

  test("refuses a phone number without an SmsSender", async () => {
    const sendPromise = sendCode({ contact: "503-555-0111" }, { smsSender: null });

    await expect(sendPromise).rejects.toMatchObject({
      message: expect.stringContaining("Use your email"),
      details: { reason: "sms_unavailable" },
    });
  });

  test("limits sends per contact and gives the retry time", async () => {
    const contact = createUniqueEmail();
    clock.setNow("2027-01-01T10:00Z");
    for (let count = 0; count < CONTACT_SEND_LIMIT.maxCount; count += 1)
      await sendCode({ contact });

    const sendPromise = sendCode({ contact: contact.toUpperCase() });

    await expect(sendPromise).rejects.toMatchObject({
      details: { reason: "rate_limited", retryAt: Date.parse("2027-01-01T10:15Z") },
    });
  });

  test("limits sends per address across contacts", async () => {
    const settings = { ...services.settings, maxCodesPerAddress: 1 };
    const options = { clientAddress: "203.0.113.7", settings };
    await sendCode({ contact: createUniqueEmail() }, options);

    const sendPromise = sendCode({ contact: createUniqueEmail() }, options);

    await expect(sendPromise).rejects.toMatchObject({ details: { reason: "rate_limited" } });
  });

  test("reports an unsent code when SMTP is down", async () => {
    simulateSmtpFailure();

    const sendPromise = sendCode({ contact: createUniqueEmail() });

    await expect(sendPromise).rejects.toMatchObject({ details: { reason: "code_not_sent" } });
  });

  test("sends a working code once SMTP has recovered", async () => {
    const { contact, userId } = await createUser();
    simulateSmtpFailure();
    await Promise.allSettled([sendCode({ contact })]);
    mailer.reset();

    const attempt = await createCodeFixture(contact);

    expect(await getVerifiedUserId(attempt)).toBe(userId);
  });
});

describe("verifyCode", () => {
  test("creates a user without a name on the first sign-in", async () => {
    const attempt = await createCodeFixture();

    const userId = await getVerifiedUserId(attempt);

    expect(await backend.getDocument(`users/${userId}`)).toMatchObject({
      email: attempt.contact,
      displayName: "",
    });
  });

  test("signs in the same user for any spelling of the contact and the code", async () => {
    const { userId } = await createUser({ contact: "+15035550122" });
    await sendCode({ contact: " (503) 555-0122 " });
    const code = getLatestCode(smsSender).replace(/^.../, " $& ");

    expect(await getVerifiedUserId({ contact: "1.503.555.0122", code })).toBe(userId);
  });

  test("accepts a code only once", async () => {
    const attempt = await createCodeFixture();
    await getVerifiedUserId(attempt);

    await expect(getVerifiedUserId(attempt)).rejects.toMatchObject(INVALID_CODE);
  });

  test("accepts one of two simultaneous uses of a code", async () => {
    const attempt = await createCodeFixture();

    const results = await Promise.allSettled([attempt, attempt].map(getVerifiedUserId));

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  });

  test("rejects a code after 10 minutes", async () => {
    const attempt = await createCodeFixture();
    clock.advance({ minutes: 10 });

    await expect(getVerifiedUserId(attempt)).rejects.toMatchObject(INVALID_CODE);
  });

  test("rejects the code of another contact", async () => {
    const { code } = await createCodeFixture();

    const userIdPromise = getVerifiedUserId({ contact: createUniqueEmail(), code });

    await expect(userIdPromise).rejects.toMatchObject(INVALID_CODE);
  });

  test("rejects a code that a resend replaced", async () => {
    const attempt = await createCodeFixture();
    await sendCode({ contact: attempt.contact });

    await expect(getVerifiedUserId(attempt)).rejects.toMatchObject(INVALID_CODE);
  });

  test("keeps the failure limit after a resend, also for the right code", async () => {
    const attempt = await createCodeFixture();
    await reachFailureLimit(attempt);

    const userIdPromise = getVerifiedUserId(await createCodeFixture(attempt.contact));

    await expect(userIdPromise).rejects.toMatchObject({
      details: { reason: "rate_limited", retryAt: expect.any(Number) },
    });
  });

  test("accepts a new code after the failure window", async () => {
    const { contact, userId } = await createUser();
    await reachFailureLimit(await createCodeFixture(contact));
    clock.advance({ minutes: CONTACT_FAILURE_LIMIT.windowMinutes });

    expect(await getVerifiedUserId(await createCodeFixture(contact))).toBe(userId);
  });

  test("keeps the code valid when signing the token fails", async () => {
    const { contact, userId } = await createUser();
    const attempt = await createCodeFixture(contact);
    const auth = { createCustomToken: () => Promise.reject(new Error("signBlob denied")) };
    await expect(verifyCode({ ...services, auth }, { data: attempt })).rejects.toThrow("signBlob");

    expect(await getVerifiedUserId(attempt)).toBe(userId);
  });
});
