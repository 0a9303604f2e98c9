// Android's AsyncStorage cannot read an entry over 2 MB, and a character takes up to 3 bytes.
export const MAX_SAVED_CHARACTERS = 600_000;

const ACCOUNT_DOCUMENT_PATH = /^(users|businesses)\/[^/]+(\/(memberships|totals)\/[^/]+)?$/;

function pickDocuments({ documents }, paths) {
  return Object.fromEntries(paths.map((path) => [path, documents[path]]));
}

/** Splits `savedData` into parts that are kept or dropped whole, each with a `priority`. */
function splitIntoParts(savedData) {
  const listParts = Object.entries(savedData.lists).map(([key, list]) => ({
    priority: list.savedAt,
    data: { lists: { [key]: list }, documents: pickDocuments(savedData, list.paths) },
  }));
  const documentParts = Object.entries(savedData.documentSavedAts).map(([path, savedAt]) => ({
    // No screen opens offline without the account's own documents.
    priority: ACCOUNT_DOCUMENT_PATH.test(path) ? Number.MAX_SAFE_INTEGER : savedAt,
    data: { documentSavedAts: { [path]: savedAt }, documents: pickDocuments(savedData, [path]) },
  }));
  const resultParts = Object.entries(savedData.results).map(([key, result]) => ({
    priority: result.savedAt,
    data: { results: { [key]: result } },
  }));
  return [...listParts, ...documentParts, ...resultParts];
}

/** Returns the most recently synced part of `savedData` that fits `MAX_SAVED_CHARACTERS`. */
export function pruneSavedData(savedData) {
  const prunedData = { documents: {}, documentSavedAts: {}, lists: {}, results: {} };
  let characterCount = 0;
  for (const { data } of splitIntoParts(savedData).sort((a, b) => b.priority - a.priority)) {
    const partLength = JSON.stringify(data).length;
    if (characterCount + partLength > MAX_SAVED_CHARACTERS) continue;
    characterCount += partLength;
    for (const [name, entries] of Object.entries(data)) Object.assign(prunedData[name], entries);
  }
  return prunedData;
}
