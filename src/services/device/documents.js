import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

// Android document providers report a CSV file under any of the first five types.
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "text/tab-separated-values",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export const documents = {
  /** Reads no content until `readBase64`, so that the caller can refuse a large file first. */
  async pickSpreadsheet() {
    const { canceled, assets } = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    // `file` is the picker's copy in the app's cache.
    const readBase64 = () => file.base64().finally(() => file.delete());
    return { name, byteCount: size ?? file.size, readBase64 };
  },
};
