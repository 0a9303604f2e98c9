import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../services/ServicesContext";
import { selectCanRead } from "../connectionSlice";
import { showSnackbar } from "../overlaySlice";
import { useAccount } from "./useAccount";

/** Shows a notification that arrives while the app is open. */
export function usePushMessages() {
  const { createPushService } = useServices();
  const dispatch = useDispatch();
  const { userId } = useAccount();
  const canRead = useSelector(selectCanRead);

  useEffect(() => {
    if (!userId || !canRead) return undefined;
    const pushService = createPushService(userId);
    pushService.register();
    return pushService.onMessage(({ title }) => dispatch(showSnackbar(title)));
  }, [createPushService, userId, canRead, dispatch]);
}
