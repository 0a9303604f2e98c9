import { captureRef } from "react-native-view-shot";

import { encodeWithinLimit } from "./encodeWithinLimit";

export const screenCapture = {
  /** On Android the view needs `collapsable={false}`. */
  async captureView(viewRef, { format = "jpg" } = {}) {
    if (format === "png") return captureRef(viewRef, { format, result: "base64" });

    const { base64 } = await encodeWithinLimit(async (quality) => ({
      base64: await captureRef(viewRef, { format: "jpg", quality, result: "base64" }),
    }));
    return base64;
  },
};
