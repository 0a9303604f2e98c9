import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

const IMAGES_PER_SHEET = 4;
const SHEET_WIDTH = 1800;
const SHEET_MAX_TILE_HEIGHT = 1200;
const SHEET_GAP = 16;
const SHEET_BACKGROUND = "#8A90A8";

export async function writeCompressedImage(inputPath, outputPath) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(inputPath).png({ palette: true, effort: 10 }).toFile(outputPath);
}

async function writeContactSheet(imagePaths, outputPath, columnCount) {
  const cellWidth = SHEET_WIDTH / columnCount;
  const tiles = await Promise.all(
    imagePaths.map((imagePath) =>
      sharp(imagePath)
        .resize(cellWidth - SHEET_GAP, SHEET_MAX_TILE_HEIGHT, { fit: "inside" })
        .toBuffer({ resolveWithObject: true }),
    ),
  );
  const cellHeight = Math.max(...tiles.map(({ info }) => info.height)) + SHEET_GAP;
  const width = cellWidth * Math.min(columnCount, tiles.length);
  const height = cellHeight * Math.ceil(tiles.length / columnCount);
  const layers = tiles.map(({ data }, index) => ({
    input: data,
    left: (index % columnCount) * cellWidth + SHEET_GAP / 2,
    top: Math.floor(index / columnCount) * cellHeight + SHEET_GAP / 2,
  }));
  await sharp({ create: { width, height, channels: 3, background: SHEET_BACKGROUND } })
    .composite(layers)
    .toFile(outputPath);
}

/** Tiles the images in fours. Each sheet is named after its first image, in `sheets/` beside it. */
export async function writeContactSheets(imagePaths, { isLandscape }) {
  const sheets = [];
  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    const tilePaths = imagePaths.slice(index, index + IMAGES_PER_SHEET);
    const { dir: imageDirectory, base: fileName } = path.parse(tilePaths[0]);
    const sheetPath = path.join(imageDirectory, "sheets", fileName);
    await mkdir(path.dirname(sheetPath), { recursive: true });
    await writeContactSheet(tilePaths, sheetPath, isLandscape ? 2 : IMAGES_PER_SHEET);
    sheets.push({ sheetPath, names: tilePaths.map((tilePath) => path.parse(tilePath).name) });
  }
  return sheets;
}
