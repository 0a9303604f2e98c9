import { createDevBackend } from "../../../dev/backend/createDevBackend.js";
import { BUSINESS_INPUT, createFixtures, createUniqueEmail } from "../fixtures.js";
import { listInboxMessages } from "../inbox.js";
import { createReferralFixture } from "../leads.js";

/** The dev backend and the fixtures, on the project that the emulated functions serve. */
export function createAppTestBackend() {
  const backend = createDevBackend();
  return {
    ...backend,
    ...createFixtures(backend),
    BUSINESS_INPUT,
    createReferralFixture: () => createReferralFixture(backend),
    createUniqueEmail,
    listInboxMessages,
    fetch,
  };
}
