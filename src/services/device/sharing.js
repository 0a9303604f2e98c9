import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { sanitizeFileName } from "./sanitizeFileName";

// A file outlives its share sheet, because the receiving app may read it later.
const getSharedFileDirectory = () => new Directory(Paths.cache, "shared");

export const sharing = {
  async shareUrl(url) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url } : { message: url });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, text, base64 }) {
    const directory = getSharedFileDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, sanitizeFileName(fileName));
    file.write(base64 ?? text, { encoding: base64 === undefined ? "utf8" : "base64" });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = getSharedFileDirectory();
    if (directory.exists) directory.delete();
  },
};
