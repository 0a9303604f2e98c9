import { sanitizeFileName } from "../../src/services/device/sanitizeFileName.js";

test.each([
  ["24/7 Plumbing #1 review.png", "24-7 Plumbing -1 review.png"],
  ["Cedar [North] review.png", "Cedar -North- review.png"],
  ["Renée’s Café & Co. review.png", "Renée’s Café & Co. review.png"],
])("sanitizes %j as %j", (fileName, expectedFileName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedFileName);
});
