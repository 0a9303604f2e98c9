import { sanitizeImage } from "sentby-functions/images/images.js";
import sharp from "sharp";

async function createTransparentImage(format) {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const image = sharp({ create: { width: 8, height: 8, channels: 4, background } });
  return (await image.toFormat(format).toBuffer()).toString("base64");
}

test("converts a WebP to a JPEG", async () => {
  const bytes = await sanitizeImage(await createTransparentImage("webp"), "logoBase64");

  expect((await sharp(bytes).metadata()).format).toBe("jpeg");
});

test("makes transparent pixels white", async () => {
  const bytes = await sanitizeImage(await createTransparentImage("webp"), "logoBase64");

  expect(new Set(await sharp(bytes).raw().toBuffer())).toEqual(new Set([255]));
});

test.each(["png", "gif", "tiff"])("refuses the format %s", async (format) => {
  const imagePromise = sanitizeImage(await createTransparentImage(format), "logoBase64");

  await expect(imagePromise).rejects.toMatchObject({ details: { fieldName: "logoBase64" } });
});
