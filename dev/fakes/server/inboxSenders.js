import { createMailer } from "sentby-functions/services/mailer.js";
import { SMTP_URL } from "../../backend/addresses.js";

/**
 * Returns a Mailer and a fake SmsSender that deliver to MailDev and log each message, which puts
 * sign-in codes in the terminal. A text arrives as mail to `<digits>@sms.test`.
 */
export function createInboxSenders() {
  const smtpMailer = createMailer({ smtpUrl: SMTP_URL, fromAddress: "hello@sentby.test" });
  return {
    mailer: {
      async send(message) {
        await smtpMailer.send(message);
        console.log(`[sentby] Email to ${message.to}: ${message.subject}`);
      },
    },
    smsSender: {
      async send({ to, body }) {
        await smtpMailer.send({ to: `${to.slice(1)}@sms.test`, subject: body, text: body });
        console.log(`[sentby] Text to ${to}: ${body}`);
      },
    },
  };
}
