import { FIRESTORE_EMULATOR_HOST } from "../../../dev/backend/addresses.js";

/** Returns the path of every document in the test's project that has `text` in its path or fields. */
export async function findDocumentPaths(backend, text) {
  const { projectId } = backend.services.firestore;
  const url = `http://${FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)/documents:runQuery`;
  // A query without a collection id matches every collection, also those added after this test.
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .map(({ document }) => document)
    .filter((document) => document && JSON.stringify(document).includes(text))
    .map(({ name }) => name.split("/documents/")[1]);
}
