import { jest } from "@jest/globals";

const launchImageLibraryAsync = jest.fn();
const saveAsync = jest.fn(async () => ({ uri: "file:///saved", base64: "AAAA" }));
const renderAsync = async () => ({ width: 8, height: 8, saveAsync });

jest.unstable_mockModule("expo-image-picker", () => ({ launchImageLibraryAsync }));
jest.unstable_mockModule("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => ({ renderAsync }) },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));
const { imagePicker } = await import("../../src/services/device/imagePicker.js");

test.each([
  ["image/png", "webp"],
  ["image/heic", "jpeg"],
  [undefined, "jpeg"],
])("encodes a picked %s as %s", async (mimeType, format) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///picked", mimeType }] });

  await imagePicker.pickImage({ maxDimension: 512 });

  expect(saveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ format }));
});
