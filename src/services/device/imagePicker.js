import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { encodeWithinLimit } from "./encodeWithinLimit";

// Android turns transparent pixels black in a JPEG, and the manipulator cannot fill a background.
// These types are therefore sent as WebP, which the server flattens onto white.
const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp", "image/gif"];

async function renderScaledImage(uri, { maxDimension, isSquare }) {
  // The decoded size accounts for EXIF rotation; the picker's reported size may not.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const context = ImageManipulator.manipulate(original);
  const shortSide = Math.min(original.width, original.height);
  const width = isSquare ? shortSide : original.width;
  const height = isSquare ? shortSide : original.height;

  if (isSquare) {
    const originX = Math.floor((original.width - width) / 2);
    const originY = Math.floor((original.height - height) / 2);
    context.crop({ originX, originY, width, height });
  }
  if (Math.max(width, height) > maxDimension) {
    context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
  }
  return context.renderAsync();
}

export const imagePicker = {
  /** Always re-encodes: the original may be HEIC and may carry the location where it was taken. */
  async pickImage({ maxDimension, isSquare = false }) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsEditing: isSquare,
      aspect: [1, 1],
    });
    if (canceled) return null;

    const [asset] = assets;
    const format = MIME_TYPES_WITH_ALPHA.includes(asset.mimeType)
      ? SaveFormat.WEBP
      : SaveFormat.JPEG;
    const image = await renderScaledImage(asset.uri, { maxDimension, isSquare });
    const { uri, base64 } = await encodeWithinLimit((quality) =>
      image.saveAsync({ format, compress: quality, base64: true }),
    );
    return { uri, base64 };
  },
};
