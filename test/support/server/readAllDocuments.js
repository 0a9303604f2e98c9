import { FIRESTORE_EMULATOR_HOST } from "../../../dev/backend/addresses.js";

/** Returns every document of the test's project in Firestore's REST form, with its `path`. */
export async function readAllDocuments({ services }) {
  const { projectId } = services.firestore;
  const url = `http://${FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)/documents:runQuery`;
  // A query without a collection id matches every collection, also those added after this test.
  const response = await fetch(url, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .filter(({ document }) => document)
    .map(({ document }) => ({ ...document, path: document.name.split("/documents/")[1] }));
}
