import { MAX_IMAGE_BYTES } from "../contracts/limits.js";
import { getCollection } from "../core/records.js";
import { createFieldRefusal } from "../core/refusals.js";
import { getPageUrl } from "../pages/pageUrls.js";

const MAX_INPUT_PIXELS = 25_000_000;
const MAX_OUTPUT_DIMENSION = 1600;

// Checked before decoding, so that no other decoder sees a user's bytes.
const JPEG_OR_WEBP_SIGNATURE = /^(\xFF\xD8\xFF|RIFF.{4}WEBP)/s;

/**
 * Re-encodes a JPEG or WebP as a JPEG, which applies its orientation, makes transparent pixels
 * white and drops all metadata.
 */
export async function sanitizeImage(base64, fieldName) {
  // Loaded on demand: the native module would slow the cold start of every operation.
  const { default: sharp } = await import("sharp");
  const inputBytes = Buffer.from(base64, "base64");
  const invalidImageRefusal = createFieldRefusal(fieldName, "Choose a JPEG photo.");
  if (!JPEG_OR_WEBP_SIGNATURE.test(inputBytes.toString("latin1", 0, 12))) throw invalidImageRefusal;

  const outputBytes = await sharp(inputBytes, { limitInputPixels: MAX_INPUT_PIXELS })
    .rotate()
    .resize(MAX_OUTPUT_DIMENSION, MAX_OUTPUT_DIMENSION, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => Promise.reject(invalidImageRefusal));
  if (outputBytes.length > MAX_IMAGE_BYTES) {
    throw createFieldRefusal(fieldName, "That photo is too large. The limit is 600 KB.");
  }
  return outputBytes;
}

/** Stores a public image of `scope.business` and returns its `{ imageId, url }`. */
export async function storeImage(scope, base64, fieldName) {
  const bytes = await sanitizeImage(base64, fieldName);
  const reference = getCollection(scope, "images").doc();
  scope.transaction.create(reference, { bytes, createdAt: scope.now });
  const url = getPageUrl(scope.services, `/i/${scope.business.id}/${reference.id}`);
  return { imageId: reference.id, url };
}

export function deleteImage(scope, imageId) {
  scope.transaction.delete(getCollection(scope, "images").doc(imageId));
}
