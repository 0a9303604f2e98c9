import { getListKey, getPageSize, readSnapshot } from "./firestoreQueries";
import { saveList } from "./savedDataSlice";

/** Stores a server `snapshot` of at most `rowLimit` rows and returns its `{ paths, hasMore }`. */
export function saveListSnapshot(dispatch, { listQuery, snapshot, rowLimit }) {
  const documentsByPath = Object.fromEntries(
    snapshot.docs.map((document) => [document.ref.path, readSnapshot(document)]),
  );
  const paths = Object.keys(documentsByPath);
  const firstPageSize = Math.min(rowLimit, getPageSize(listQuery));
  const firstPage = !listQuery.isTransient && {
    paths: paths.slice(0, firstPageSize),
    hasMore: paths.length >= firstPageSize,
    savedAt: Date.now(),
  };
  dispatch(saveList({ listKey: getListKey(listQuery), documentsByPath, firstPage }));
  return { paths, hasMore: paths.length === rowLimit };
}
