import { INBOX_URL } from "../../dev/backend/addresses.js";

/** Returns the messages that MailDev received for `address`, oldest first. */
export async function listInboxMessages(address) {
  const response = await fetch(`${INBOX_URL}/api/email`);
  const messages = await response.json();
  return messages.filter(({ to }) => to.some((recipient) => recipient.address === address));
}

/** Returns the raw source of a message from `listInboxMessages`, with folded headers unfolded. */
export async function getMessageSource({ id }) {
  const response = await fetch(`${INBOX_URL}/api/email/${id}/source`);
  return (await response.text()).replace(/\r\n[ \t]+/g, " ");
}
