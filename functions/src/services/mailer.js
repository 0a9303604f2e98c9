import nodemailer from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

/** Returns a Mailer that sends from `fromAddress` through the SMTP server at `smtpUrl`. */
export function createMailer({ smtpUrl, fromAddress }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    /** `message` is a nodemailer message without `from`. */
    async send({ fromName = "Sentby", ...message }) {
      await transport.sendMail({ ...message, from: { name: fromName, address: fromAddress } });
    },
  };
}
