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
  /** `base64` is null for a file over `maxByteCount`, which is not read into memory. */
  async pickSpreadsheet({ maxByteCount }) {
    const { canceled, assets } = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const cachedCopy = new File(uri);
    try {
      return { name, base64: cachedCopy.size > maxByteCount ? null : await cachedCopy.base64() };
    } finally {
      cachedCopy.delete();
    }
  },
};
