import { createInboxPushService } from "sentby-functions/services/pushService.js";

/** Records sends in memory. It also writes the inbox, since emulator workers share no memory. */
export function createFakePushService({ firestore, clock }) {
  const inboxPushService = createInboxPushService({ firestore, clock });
  const pushService = {
    sentMessages: [],
    async send(userId, payload) {
      await inboxPushService.send(userId, payload);
      pushService.sentMessages.push({ userId, payload });
    },
    reset() {
      pushService.sentMessages = [];
    },
  };
  return pushService;
}
