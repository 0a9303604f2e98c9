import { createHmac, timingSafeEqual } from "node:crypto";
import { createRefusal, isRefusal } from "../core/refusals.js";
import { createRouter } from "../pages/createRouter.js";
import { applyBillingEvent } from "./applyBillingEvent.js";

const SIGNATURE_HEADER = "X-Sentby-Signature";

function verifySignature({ settings }, request) {
  const expectedSignature = createHmac("sha256", settings.billingWebhookSecret)
    .update(request.rawBody ?? "")
    .digest();
  const signature = Buffer.from(request.get(SIGNATURE_HEADER) ?? "", "hex");
  const isComparable = request.rawBody && signature.length === expectedSignature.length;
  if (!isComparable || !timingSafeEqual(signature, expectedSignature)) {
    const message = `${SIGNATURE_HEADER} is not the HMAC-SHA256 of the request body`;
    throw createRefusal("invalid_signature", message, { code: "unauthenticated" });
  }
}

/** Express error handler for machine callers, which expect JSON in place of an error page. */
export function sendRefusalAsJson(error, request, response, next) {
  if (!isRefusal(error)) return next(error);
  response.status(error.httpErrorCode.status).json({ message: error.message, ...error.details });
}

export function createBillingRouter(services) {
  async function receiveEvent(request, response) {
    verifySignature(services, request);
    response.json(await applyBillingEvent(services, request.body));
  }
  return createRouter().post("/billing/webhook", receiveEvent, sendRefusalAsJson);
}
