export function extractCode(text) {
  return text.match(/\b\d{6}\b/)[0];
}

/** Returns the code in the latest message of a recording Mailer or SmsSender. */
export function getLatestCode(sender) {
  const { text, body } = sender.sentMessages.at(-1);
  return extractCode(text ?? body);
}

export function createWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}
