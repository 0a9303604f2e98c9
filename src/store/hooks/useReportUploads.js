import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { selectCanRead } from "../connectionSlice";
import { uploadProblemReport } from "../reportQueueThunks";

const RETRY_INTERVAL_MS = 60_000;

/** Uploads queued problem reports one at a time: at once, on reconnect, on foreground and by timer. */
export function useReportUploads() {
  const dispatch = useDispatch();
  const canRead = useSelector(selectCanRead);
  const oldestReport = useSelector(({ reportQueue }) => reportQueue[0]);

  useEffect(() => {
    if (!oldestReport || !canRead) return undefined;
    // A failed upload stays queued for the next attempt.
    const uploadReport = () => dispatch(uploadProblemReport(oldestReport)).catch(() => {});
    uploadReport();
    const timer = setInterval(uploadReport, RETRY_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") uploadReport();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [oldestReport, canRead, dispatch]);
}
