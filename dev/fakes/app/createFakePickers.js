import { createFakePermission } from "./createFakePermission";
import { createFakeResult } from "./createFakeResult";
import { SAMPLE_JPEG_BASE64 } from "./sampleImages";

// Address books hold numbers as people type them, not in E.164.
const SAMPLE_CONTACT = {
  name: "Tessa Whitfield",
  phones: ["(503) 555-0188"],
  emails: ["tessa.whitfield@example.com"],
};
const SAMPLE_IMAGE = {
  uri: `data:image/jpeg;base64,${SAMPLE_JPEG_BASE64}`,
  base64: SAMPLE_JPEG_BASE64,
};

export function createFakeContacts() {
  const permission = createFakePermission("contacts");
  const { getResult, setResult } = createFakeResult(() => SAMPLE_CONTACT);
  return {
    ...permission,
    async pickContact() {
      permission.assertGranted();
      return getResult();
    },
    setContact: setResult,
  };
}

export function createFakeImagePicker(pickDefaultImage = () => SAMPLE_IMAGE) {
  const { getResult, setResult } = createFakeResult(pickDefaultImage);
  return {
    async pickImage(options) {
      if (!(options.maxDimension > 0)) {
        throw new RangeError(`maxDimension must be positive; received ${options.maxDimension}`);
      }
      return getResult(options);
    },
    setImage: setResult,
    setSampleImage: () => setResult(SAMPLE_IMAGE),
  };
}

/** A file is `{ name, base64, byteCount? }`. */
export function createFakeDocuments(pickDefaultFile = () => null) {
  const { getResult, setResult } = createFakeResult(pickDefaultFile);
  return {
    async pickSpreadsheet({ maxByteCount }) {
      const file = await getResult();
      if (!file) return null;
      const { name, base64, byteCount = atob(base64).length } = file;
      return { name, base64: byteCount > maxByteCount ? null : base64 };
    },
    setFile: setResult,
  };
}
