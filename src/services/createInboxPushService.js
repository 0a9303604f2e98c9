import { collection, limit, onSnapshot, orderBy, query } from "firebase/firestore";

/** The app's side of PushService: delivers what the server adds to the user's inbox. */
export function createInboxPushService({ userId, firestore }) {
  const newestNotificationQuery = query(
    collection(firestore, "users", userId, "notifications"),
    orderBy("createdAt", "desc"),
    limit(1),
  );
  const listeners = new Set();
  let unsubscribeFromInbox = null;

  function deliverNotification(notification) {
    const { title, body, kind, businessId, refId } = notification.data();
    const message = { id: notification.id, title, body, kind, businessId, refId };
    listeners.forEach((listener) => listener(message));
  }

  function subscribeToInbox(onReady) {
    let hasBaseline = false;
    let lastSeen;

    function handleSnapshot(snapshot) {
      onReady();
      if (snapshot.metadata.fromCache) return;
      const [newest] = snapshot.docs;
      // The first server snapshot holds a notification from before the registration.
      if (!hasBaseline) {
        hasBaseline = true;
        lastSeen = newest;
      } else if (newest && isNewer(newest, lastSeen)) {
        lastSeen = newest;
        deliverNotification(newest);
      }
    }

    return onSnapshot(
      newestNotificationQuery,
      { includeMetadataChanges: true },
      // Signing out ends the listener with permission-denied, which needs no handling.
      { next: handleSnapshot, error: () => onReady() },
    );
  }

  return {
    /** Starts delivery, which lasts until the last `onMessage` listener unsubscribes. */
    register() {
      unsubscribeFromInbox?.();
      return new Promise((resolve) => {
        unsubscribeFromInbox = subscribeToInbox(resolve);
      });
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) unsubscribeFromInbox?.();
      };
    },
  };
}

/** Deleting the newest notification moves an older one into the query; that one is not new. */
function isNewer(notification, lastSeen) {
  if (!lastSeen) return true;
  return (
    notification.id !== lastSeen.id && notification.get("createdAt") >= lastSeen.get("createdAt")
  );
}
