import { createSlice } from "@reduxjs/toolkit";
import isDeepEqual from "fast-deep-equal";
import { changeUser, forgetBusiness } from "./sessionSlice";

/** What the server last sent. Screens render from it, online and offline. */
const initialState = {
  /** Document path -> fields, or null for a document that is known to be missing. */
  documents: {},
  /** Document path -> time of the last sync, for documents that were read individually. */
  documentSavedAts: {},
  /** List key -> `{ paths, hasMore, savedAt }` of the first page. */
  lists: {},
  /** Operation name and input -> `{ data, savedAt }`. */
  results: {},
};

/** Keeps the previous object when nothing changed, so that its row does not re-render. */
function storeDocument(state, path, document) {
  if (!isDeepEqual(state.documents[path], document)) state.documents[path] = document;
}

function removeEntries(entries, shouldRemove) {
  return Object.fromEntries(Object.entries(entries).filter(([key]) => !shouldRemove(key)));
}

export const savedDataSlice = createSlice({
  name: "savedData",
  initialState,
  reducers: {
    saveDocument(state, { payload: { path, document, savedAt } }) {
      storeDocument(state, path, document);
      state.documentSavedAts[path] = savedAt;
    },
    saveList(state, { payload: { listKey, documentsByPath, firstPage } }) {
      for (const [path, document] of Object.entries(documentsByPath)) {
        storeDocument(state, path, document);
      }
      if (firstPage) state.lists[listKey] = firstPage;
    },
    /** Records that the list or document with `key` was still current at `savedAt`. */
    confirmSaved(state, { payload: { key, savedAt } }) {
      if (key in state.lists) state.lists[key].savedAt = savedAt;
      if (key in state.documentSavedAts) state.documentSavedAts[key] = savedAt;
    },
    saveResult(state, { payload: { resultKey, data, savedAt } }) {
      state.results[resultKey] = { data, savedAt };
    },
    clearSavedData: () => initialState,
  },
  extraReducers(builder) {
    builder.addCase(changeUser, () => initialState);
    // Every key of a business's data contains its id.
    builder.addCase(forgetBusiness, (state, { payload: businessId }) => {
      for (const name of Object.keys(initialState)) {
        state[name] = removeEntries(state[name], (key) => key.includes(businessId));
      }
    });
  },
});

export const { saveDocument, saveList, confirmSaved, saveResult, clearSavedData } =
  savedDataSlice.actions;

/** Returns when the document at `path` was last synced, alone or in a saved list, or undefined. */
export function selectDocumentSavedAt({ savedData }, path) {
  const listSavedAts = Object.values(savedData.lists)
    .filter((list) => list.paths.includes(path))
    .map((list) => list.savedAt);
  return Math.max(savedData.documentSavedAts[path] ?? 0, ...listSavedAts) || undefined;
}
