import { INBOX_URL } from "../../../dev/backend/addresses.js";
import { createDevBackend } from "../../../dev/backend/createDevBackend.js";
import { BUSINESS_INPUT, createFixtures, createUniqueEmail } from "../fixtures.js";

/** Returns the messages that MailDev received for `address`, oldest first. */
async function listInboxMessages(address) {
  const response = await fetch(`${INBOX_URL}/api/email`);
  const messages = await response.json();
  return messages.filter(({ to }) => to.some((recipient) => recipient.address === address));
}

/** The dev backend and the fixtures, on the project that the emulated functions serve. */
export function createAppTestBackend() {
  const backend = createDevBackend();
  return {
    ...backend,
    ...createFixtures(backend),
    BUSINESS_INPUT,
    createUniqueEmail,
    listInboxMessages,
    fetch,
  };
}
