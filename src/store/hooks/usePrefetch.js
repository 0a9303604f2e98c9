import { getDocsFromServer } from "firebase/firestore";
import { useEffect, useEffectEvent } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../services/ServicesContext";
import { selectCanFetch } from "../connectionSlice";
import { buildFirestoreQuery, getPageSize } from "../firestoreQueries";
import { saveListSnapshot } from "../saveListSnapshot";

const PREFETCH_ROW_COUNT = 10;
/** Lets the first screen's own reads and rendering finish. */
const PREFETCH_DELAY_MS = 1000;

/** Saves the first rows of each query from `getListQueries`, on mount and on reconnect. */
export function usePrefetch(getListQueries) {
  const { firestore } = useServices().firebase;
  const dispatch = useDispatch();
  const canFetch = useSelector(selectCanFetch);
  const getCurrentListQueries = useEffectEvent(getListQueries);

  useEffect(() => {
    if (!canFetch) return undefined;
    let isCurrent = true;

    async function prefetchList(listQuery) {
      const { prefetchRowCount = PREFETCH_ROW_COUNT } = listQuery;
      const rowLimit = Math.min(prefetchRowCount, getPageSize(listQuery));
      const snapshot = await getDocsFromServer(buildFirestoreQuery(firestore, listQuery, rowLimit));
      if (isCurrent) saveListSnapshot(dispatch, { listQuery, snapshot, rowLimit });
    }

    // A list that fails here is read, with its own error state, when its screen opens.
    const prefetchLists = () => Promise.allSettled(getCurrentListQueries().map(prefetchList));
    const timer = setTimeout(prefetchLists, PREFETCH_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [firestore, canFetch, dispatch]);
}
