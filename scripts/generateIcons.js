// Renders the app icon, the Android adaptive icon and the splash image into src/assets/.
// Usage: node scripts/generateIcons.js
import { fileURLToPath } from "node:url";

import sharp from "sharp";

const IMAGE_SIZE = 1024;

// A speech bubble with a forward arrow cut out of it, in a 100 x 100 box.
const BUBBLE_PATH =
  "M26 12H74A22 22 0 0 1 96 34V56A22 22 0 0 1 74 78H47L28.2 93.4A2.6 2.6 0 0 1 24 91.4V77.9A22 22 0 0 1 4 56V34A22 22 0 0 1 26 12Z";
const ARROW_PATH =
  "M53 28.6C53 26.9 55 26 56.3 27.1L74.8 42.5A2 2 0 0 1 74.8 45.5L56.3 60.9C55 62 53 61.1 53 59.4V51.5C42 51.2 35 54.5 28.6 62.4C27.6 63.6 25.8 62.8 26 61.3C28 46.5 37 37.8 53 36.5Z";

const BACKGROUND = `
  <linearGradient id="header" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#4A45D0" /><stop offset="1" stop-color="#1F74CF" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#header)" />`;

function drawLogo(scale) {
  return `<path d="${BUBBLE_PATH}${ARROW_PATH}" fill="#FFFFFF" fill-rule="evenodd"
    transform="translate(50 50) scale(${scale}) translate(-50 -50)" />`;
}

const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { fileName: "icon.png", content: BACKGROUND + drawLogo(0.64), isOpaque: true },
  { fileName: "adaptive-icon-background.png", content: BACKGROUND, isOpaque: true },
  // Android launchers show only the central 66 of 108 dp for certain.
  { fileName: "adaptive-icon-foreground.png", content: drawLogo(0.44) },
  { fileName: "splash-icon.png", content: drawLogo(0.9) },
];

for (const { fileName, content, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="0 0 100 100">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.removeAlpha();
  const outputPath = fileURLToPath(new URL(`../src/assets/${fileName}`, import.meta.url));
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(outputPath);
  console.log(`Wrote ${outputPath}`);
}
