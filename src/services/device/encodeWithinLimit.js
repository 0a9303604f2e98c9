import { MAX_IMAGE_BYTES } from "sentby-functions/contracts/limits.js";

const MAX_BASE64_LENGTH = (MAX_IMAGE_BYTES / 3) * 4;
const QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];

/** Returns the first result of `encodeImage(quality)` whose `base64` fits the upload limit. */
export async function encodeWithinLimit(encodeImage) {
  for (const quality of QUALITIES) {
    const image = await encodeImage(quality);
    if (image.base64.length <= MAX_BASE64_LENGTH) return image;
  }
  throw new Error(`The image exceeds ${MAX_IMAGE_BYTES} bytes at quality ${QUALITIES.at(-1)}`);
}
