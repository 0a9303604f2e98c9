import { File, Paths } from "expo-file-system";

// Callers store names, not URIs: iOS moves the document directory when the app is updated.
const getFile = (fileName) => new File(Paths.document, fileName);

export const files = {
  async writeBase64(fileName, base64) {
    getFile(fileName).write(base64, { encoding: "base64" });
  },

  async readBase64(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.base64() : null;
  },

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
