import { useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { useServices } from "../../services/ServicesContext";
import { buildFirestoreQuery, getListKey, getPageSize } from "../firestoreQueries";
import { getReadStatus } from "../getReadStatus";
import { saveListSnapshot } from "../saveListSnapshot";
import { useIsOnline } from "./useIsOnline";
import { useListener } from "./useListener";

/** Returns the live rows of `listQuery` (see firestoreQueries.js), starting from the saved page. */
export function useList(listQuery) {
  const { firestore } = useServices().firebase;
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const key = listQuery && getListKey(listQuery);
  const [requestedPage, setRequestedPage] = useState(null);
  const [receivedPage, setReceivedPage] = useState(null);
  const rowLimit =
    listQuery && (requestedPage?.key === key ? requestedPage.rowLimit : getPageSize(listQuery));

  const { error, retry } = useListener({
    key,
    rowLimit,
    buildTarget: () => buildFirestoreQuery(firestore, listQuery, rowLimit),
    onServerSnapshot(snapshot) {
      const page = saveListSnapshot(dispatch, { listQuery, snapshot, rowLimit });
      setReceivedPage({ key, rowLimit, ...page });
    },
  });

  const livePage = receivedPage?.key === key ? receivedPage : null;
  const savedPage = useSelector(({ savedData }) => savedData.lists[key]);
  const page = livePage ?? savedPage;
  const rows = useSelector(
    ({ savedData }) => (page?.paths ?? []).map((path) => savedData.documents[path]).filter(Boolean),
    shallowEqual,
  );
  const hasMore = page?.hasMore ?? false;
  const isPageRequested =
    Boolean(key) && requestedPage?.key === key && livePage?.rowLimit !== rowLimit;

  function loadMore() {
    // One live query has no gaps between pages. Doubling its limit keeps the reads of a long scroll
    // proportional to the rows shown. A full saved page counts too: a list reports its end once.
    if (hasMore && isOnline && page.paths.length === rowLimit) {
      setRequestedPage({ key, rowLimit: rowLimit * 2 });
    }
  }

  return {
    rows,
    status: getReadStatus({ hasData: Boolean(page), error, isOnline }),
    error,
    hasMore,
    isLoadingMore: isOnline && !error && isPageRequested,
    loadMore,
    retry,
    savedAt: savedPage?.savedAt,
  };
}
