import { logger } from "firebase-functions";
import { getContactType } from "../contracts/contacts.js";
import { CODE_LIFETIME_MINUTES } from "../contracts/oneTimeCodes.js";
import { createFieldRefusal, createRefusal } from "../core/refusals.js";
import { renderEmail } from "../mail/renderEmail.js";

export function requireDeliveryChannel({ smsSender }, contact) {
  if (getContactType(contact) === "phone" && !smsSender) {
    const message = "We can’t text codes right now. Use your email instead.";
    throw createFieldRefusal("contact", message, "sms_unavailable");
  }
}

function sendMessage({ mailer, smsSender }, { contact, code, actionText }) {
  const subject = `${code} is your Sentby code`;
  const instruction = `Enter it within ${CODE_LIFETIME_MINUTES} minutes to ${actionText}.`;
  if (getContactType(contact) === "phone") {
    return smsSender.send({ to: contact, body: `${subject}. ${instruction} Never share it.` });
  }
  const parts = renderEmail({
    heading: "Your Sentby code",
    paragraphs: [instruction],
    code,
    footerLines: ["Never share this code. If you didn’t ask for it, you can ignore this email."],
  });
  return mailer.send({ to: contact, subject, ...parts });
}

/** Sends `message.code` to `message.contact`, or throws a `code_not_sent` refusal. */
export async function deliverCode(services, message) {
  try {
    await sendMessage(services, message);
  } catch (error) {
    // The error's message is left out, because an SMTP reply can quote the recipient.
    const contactType = getContactType(message.contact);
    logger.error(`Code delivery failed: contactType=${contactType} errorCode=${error.code}`);
    throw createRefusal("code_not_sent", "We couldn’t send the code. Try again in a moment.");
  }
}
