import { MAX_IMAGE_BYTES } from "sentby-functions/contracts/limits.js";

const MAX_BASE64_LENGTH = (MAX_IMAGE_BYTES / 3) * 4;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];

/** Returns the first result of `encodeJpeg(quality)` whose `base64` fits the upload limit. */
export async function encodeJpegWithinLimit(encodeJpeg) {
  for (const quality of JPEG_QUALITIES) {
    const image = await encodeJpeg(quality);
    if (image.base64.length <= MAX_BASE64_LENGTH) return image;
  }
  throw new Error(`JPEG exceeds ${MAX_IMAGE_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`);
}
