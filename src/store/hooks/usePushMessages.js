import { useEffect } from "react";
import { useSelector, useStore } from "react-redux";
import { useServices } from "../../services/ServicesContext";
import { selectCanRead } from "../connectionSlice";
import { showSnackbar } from "../overlaySlice";
import { selectCurrentRouteName } from "../routeHistorySlice";
import { useAccount } from "./useAccount";

/** Shows a notification that arrives while the app is open. */
export function usePushMessages() {
  const { createPushService } = useServices();
  const store = useStore();
  const { userId } = useAccount();
  const canRead = useSelector(selectCanRead);

  useEffect(() => {
    if (!userId || !canRead) return undefined;
    const pushService = createPushService(userId);
    pushService.register();
    return pushService.onMessage(({ title }) => {
      // The QR screen faces the customer, who must not see their own rating announced.
      if (selectCurrentRouteName(store.getState()) !== "QrRequest")
        store.dispatch(showSnackbar(title));
    });
  }, [createPushService, userId, canRead, store]);
}
