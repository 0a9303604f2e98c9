import { readAllDocuments } from "./readAllDocuments.js";

/** Returns the path of every document in the test's project that has `text` in its path or fields. */
export async function findDocumentPaths(backend, text) {
  return (await readAllDocuments(backend))
    .filter((document) => JSON.stringify(document).includes(text))
    .map(({ path }) => path);
}
