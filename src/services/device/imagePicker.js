import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { encodeJpegWithinLimit } from "./encodeJpegWithinLimit";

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

    const image = await renderScaledImage(assets[0].uri, { maxDimension, isSquare });
    const { uri, base64 } = await encodeJpegWithinLimit((quality) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true }),
    );
    return { uri, base64 };
  },
};
