import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { sanitizeFileName } from "./sanitizeFileName";

export const sharing = {
  async shareUrl(url) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === "ios" ? { url } : { message: url });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, text, base64 }) {
    const file = new File(Paths.cache, sanitizeFileName(fileName));
    file.write(base64 ?? text, { encoding: base64 === undefined ? "utf8" : "base64" });
    await shareAsync(file.uri, { mimeType });
  },
};
