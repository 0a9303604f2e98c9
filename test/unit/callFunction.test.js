import { jest } from "@jest/globals";
import { deleteApp, initializeApp } from "firebase/app";
import { getFunctions } from "firebase/functions";
import { createBusyRefusal, createFieldRefusal } from "sentby-functions/core/refusals.js";
import { callFunction } from "../../src/store/callFunction.js";
import { TIMEOUT_ERROR, UNEXPECTED_ERROR } from "../../src/store/requestErrors.js";

const app = initializeApp({ projectId: "demo-sentby" });
const services = { firebase: { functions: getFunctions(app, "http://127.0.0.1") } };

afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(app));

/** Answers as the Functions runtime does when a callable throws `refusal`. */
function mockRefusal(refusal) {
  const { status } = refusal.httpErrorCode;
  jest.spyOn(globalThis, "fetch").mockResolvedValue(Response.json({ error: refusal }, { status }));
}

test("rejects a busy refusal as retryable, with the server's message", async () => {
  mockRefusal(createBusyRefusal());

  await expect(callFunction(services, "executeOperation", {})).rejects.toEqual({
    reason: "busy",
    message: "Sentby is busy right now. Try again in a moment.",
    isRetryable: true,
  });
});

test("rejects a field refusal as final, with its details", async () => {
  mockRefusal(createFieldRefusal("name", "Enter a name."));

  await expect(callFunction(services, "executeOperation", {})).rejects.toEqual({
    reason: "invalid_input",
    message: "Enter a name.",
    fieldName: "name",
    isRetryable: false,
  });
});

test("rejects a network failure with UNEXPECTED_ERROR", async () => {
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));

  await expect(callFunction(services, "executeOperation", {})).rejects.toBe(UNEXPECTED_ERROR);
});

test("rejects with TIMEOUT_ERROR when no response arrives within timeoutMs", async () => {
  jest.spyOn(globalThis, "fetch").mockReturnValue(new Promise(() => {}));

  await expect(callFunction(services, "executeOperation", {}, 10)).rejects.toBe(TIMEOUT_ERROR);
});
