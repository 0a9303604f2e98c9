import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../../../services/ServicesContext";

/** `status` is null until known, and is read again when the user returns from system settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const readStatus = () => camera.getPermissionStatus().then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") readStatus();
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, requestPermission: () => camera.requestPermission().then(setStatus) };
}
