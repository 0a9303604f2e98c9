/** Returns a PushService that delivers to the user's notification inbox in Firestore. */
export function createInboxPushService({ firestore, clock }) {
  return {
    /** `payload.id` names the inbox document, so a repeated send adds no second notification. */
    async send(userId, { id, ...payload }) {
      const reference = firestore.doc(`users/${userId}/notifications/${id}`);
      await reference.set({ ...payload, createdAt: clock.getNow() });
    },
  };
}
