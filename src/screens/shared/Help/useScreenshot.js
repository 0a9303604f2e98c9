import { useEffect, useState } from "react";
import { useServices } from "../../../services/ServicesContext";
import { applyTimeout } from "../../../store/callFunction";

const CAPTURE_TIMEOUT_MS = 3000;

/** Captures `viewRef` once, on mount. `base64` is null if the capture failed. */
export function useScreenshot(viewRef) {
  const { screenCapture } = useServices();
  const [screenshot, setScreenshot] = useState({ isCapturing: true, base64: null });

  useEffect(() => {
    applyTimeout(screenCapture.captureView(viewRef, { format: "jpg" }), CAPTURE_TIMEOUT_MS)
      .catch(() => null)
      .then((base64) => setScreenshot({ isCapturing: false, base64 }));
  }, [screenCapture, viewRef]);

  return screenshot;
}
