import { logger } from "firebase-functions";
import { buildRequestEmailContent, renderRequestText } from "../contracts/requestMessage.js";
import { runBusinessTransaction } from "../core/businessScope.js";
import { findRecord, getCollection } from "../core/records.js";
import { renderEmail } from "../mail/renderEmail.js";
import { releaseMessage } from "./releaseMessage.js";

function sendEmail({ mailer }, message) {
  const content = buildRequestEmailContent(message);
  return mailer.send({
    to: message.contact,
    fromName: message.business.name,
    subject: content.heading,
    ...renderEmail(content),
    // RFC 8058 one-click unsubscribe.
    list: { unsubscribe: message.optOutUrl },
    headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
  });
}

function sendText({ smsSender }, message) {
  return smsSender.send({ to: message.contact, body: renderRequestText(message) });
}

const sendersByChannel = { email: sendEmail, sms: sendText };

/**
 * Sends a committed result of `reserveMessage` and records the outcome on its request. Returns
 * whether the mail server or SMS gateway accepted the message.
 */
export async function deliverMessage(services, message) {
  const { business, request } = message;
  try {
    await sendersByChannel[request.channel](services, message);
  } catch (error) {
    // The error's message is left out, because SMTP replies quote the recipient's address.
    logger.warn(
      `Review request send failed: requestId=${request.id} channel=${request.channel} code=${error.code ?? error.name} responseCode=${error.responseCode}`,
    );
    await runBusinessTransaction(services, business.id, async (scope) => {
      const storedRequest = await findRecord(scope, "reviewRequests", request.id);
      if (storedRequest?.sendDeadlineAt) await releaseMessage(scope, storedRequest, "failed");
    });
    return false;
  }
  // No total counts this field, so the write needs no transaction.
  const reference = getCollection({ services, business }, "reviewRequests").doc(request.id);
  await reference.update({ sendDeadlineAt: null });
  return true;
}
