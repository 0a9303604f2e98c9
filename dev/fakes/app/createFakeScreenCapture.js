import { createFakeResult } from "./createFakeResult";
import { SAMPLE_JPEG_BASE64, SAMPLE_PNG_BASE64 } from "./sampleImages";

const BASE64_BY_FORMAT = { jpg: SAMPLE_JPEG_BASE64, png: SAMPLE_PNG_BASE64 };

export function createFakeScreenCapture(
  captureDefaultImage = (_viewRef, { format }) => BASE64_BY_FORMAT[format],
) {
  const { getResult, setResult } = createFakeResult(captureDefaultImage);
  return {
    async captureView(viewRef, { format = "jpg" } = {}) {
      if (!viewRef || viewRef.current === null) {
        throw new Error("captureView requires a ref to a mounted view");
      }
      if (!(format in BASE64_BY_FORMAT)) {
        throw new Error(`format must be "jpg" or "png"; received "${format}"`);
      }
      return getResult(viewRef, { format });
    },
    setError: setResult,
  };
}
