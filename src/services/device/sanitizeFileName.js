/**
 * Replaces path and URI delimiters. expo-file-system leaves square brackets unescaped, and Android
 * then refuses the file's URI.
 */
export function sanitizeFileName(fileName) {
  return fileName.replace(/[\\/:*?"<>|#%[\]]/g, "-");
}
