/** Returns a Mailer or SmsSender that stores its messages in `sentMessages`. */
export function createRecordingSender() {
  const sender = {
    sentMessages: [],
    /** When set, `send` throws it. */
    sendError: null,
    async send(message) {
      if (sender.sendError) throw sender.sendError;
      sender.sentMessages.push(message);
    },
    reset() {
      sender.sentMessages = [];
      sender.sendError = null;
    },
  };
  return sender;
}
