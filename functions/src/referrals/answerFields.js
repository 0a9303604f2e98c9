import { pick } from "es-toolkit";
import { createKeyedHash } from "../core/crypto.js";
import { createFieldRefusal } from "../core/refusals.js";
import { getLookupKey } from "./referrerLookup.js";

/** Returns an answer's typed text, which may be null, with the keys derived from it. */
export function buildTextFields({ services, business }, referrerText) {
  if (referrerText === null) return { referrerText, textKey: null, lookupKey: null };
  const groupText = referrerText.trim().toLowerCase();
  return {
    referrerText,
    textKey: `text-${createKeyedHash(services, "referrerText", business.id, groupText)}`,
    lookupKey: getLookupKey(referrerText, business.countryCode),
  };
}

/** Returns the fields that credit an answer to `referrer`, or to its text if that is null. */
export function buildReferrerFields({ textKey }, referrer) {
  return {
    referrerKey: referrer?.id ?? textKey,
    referrerCustomerId: referrer?.id ?? null,
    referrerName: referrer?.name ?? null,
  };
}

/** Returns the fields that the `activity` record of `answer` copies. */
export function getActivityDetails(answer) {
  return pick(answer, ["referrerCustomerId", "referrerName", "referrerText"]);
}

export function checkNotSelfReferral(customerId, referrer) {
  if (referrer?.id === customerId) {
    const message = "A customer can’t refer themselves. Choose someone else.";
    throw createFieldRefusal("referrerCustomerId", message, "self_referral");
  }
}
