const MAX_BATCH_SIZE = 500;

/** Returns a PushService that delivers to the user's notification inbox in Firestore. */
export function createInboxPushService({ firestore, clock }) {
  let openBatch = null;

  /** The batch commits in a microtask, so it collects every send of the current synchronous run. */
  function createBatch() {
    const batch = { writes: firestore.batch(), size: 0 };
    batch.commitPromise = Promise.resolve().then(() => {
      if (openBatch === batch) openBatch = null;
      return batch.writes.commit();
    });
    return batch;
  }

  return {
    /** `payload.id` names the inbox document, so a repeated send adds no second notification. */
    async send(userId, { id, ...payload }) {
      if (!openBatch || openBatch.size === MAX_BATCH_SIZE) openBatch = createBatch();
      const reference = firestore.doc(`users/${userId}/notifications/${id}`);
      openBatch.writes.set(reference, { createdAt: clock.getNow(), ...payload });
      openBatch.size += 1;
      await openBatch.commitPromise;
    },
  };
}
