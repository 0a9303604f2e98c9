import { onAuthStateChanged } from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useSelector, useStore } from "react-redux";
import { useServices } from "../../services/ServicesContext";
import { selectHasNetwork, updateConnection } from "../connectionSlice";
import { discardProblemReport } from "../reportQueueThunks";
import { changeUser } from "../sessionSlice";

function applyAuthUser({ store, sharing }, authUser) {
  const userId = authUser?.uid ?? null;
  const { session, reportQueue } = store.getState();
  if (userId !== session.userId) {
    // Reports written while signed out stay queued; a user's own must not be sent as another's.
    if (session.userId) {
      reportQueue.forEach(({ reportId }) => store.dispatch(discardProblemReport(reportId)));
      sharing.deleteSharedFiles();
    }
    store.dispatch(changeUser({ userId }));
    store.persistor.flush();
  }
  store.dispatch(updateConnection({ isAuthenticated: userId !== null }));
}

/** Mirrors Firebase Auth and the network into the store, and keeps Firestore connected. */
export function useConnectionSync() {
  const { firebase, network, sharing } = useServices();
  const store = useStore();
  const hasNetwork = useSelector(selectHasNetwork);

  useEffect(
    () =>
      onAuthStateChanged(firebase.auth, (authUser) => applyAuthUser({ store, sharing }, authUser)),
    [firebase, store, sharing],
  );

  useEffect(
    () =>
      network.subscribe((isOnline) => store.dispatch(updateConnection({ hasNetwork: isOnline }))),
    [network, store],
  );

  // Enabling the network resets the SDK's reconnect backoff. It must follow a `disableNetwork`:
  // on an open connection it starts a second stream and leaks the first.
  useEffect(() => {
    if (hasNetwork) return undefined;
    disableNetwork(firebase.firestore);
    return () => {
      enableNetwork(firebase.firestore);
    };
  }, [firebase, hasNetwork]);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") {
        wasInBackground = true;
        store.persistor.flush();
      } else if (appState === "active" && wasInBackground) {
        wasInBackground = false;
        // Listeners can stall after the app was suspended, so the connection is reopened.
        disableNetwork(firebase.firestore);
        if (selectHasNetwork(store.getState())) enableNetwork(firebase.firestore);
      }
    });
    return () => subscription.remove();
  }, [firebase, store]);
}
