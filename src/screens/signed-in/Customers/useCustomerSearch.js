import { useEffect } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { listSearchKeys, matchesSearch } from "sentby-functions/contracts/customerSearch.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { useList } from "../../../store/hooks/useList";
import { getCollectionPath } from "../../../store/queries";
import { selectDocumentSavedAt } from "../../../store/savedDataSlice";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { getCustomerPath, getCustomerSearchQuery } from "./queries";

/** Beyond this many candidates without a match, reading more takes a tap. */
const MAX_AUTOMATIC_CANDIDATE_COUNT = 40;

function selectSavedCustomers({ savedData }, businessId) {
  const pathPrefix = `${getCollectionPath(businessId, "customers")}/`;
  return Object.entries(savedData.documents)
    .filter(([path, document]) => path.startsWith(pathPrefix) && document?.erased === false)
    .map(([, customer]) => customer)
    .sort((first, second) => first.nameKey.localeCompare(second.nameKey));
}

function selectOldestSavedAt(state, businessId, customers) {
  const savedAts = customers
    .map(({ id }) => selectDocumentSavedAt(state, getCustomerPath(businessId, id)))
    .filter(Boolean);
  return savedAts.length > 0 ? Math.min(...savedAts) : undefined;
}

/**
 * Returns a `useList` result with the customers that match `searchText`, and `isSearching`, which
 * is false for text with nothing to search for. `isInconclusive` means that `loadMore` may still
 * find a match. Offline, it searches the customers saved on the phone: `savedCustomerCount` says how
 * many those are, and `savedAt` when the least recent one was saved.
 */
export function useCustomerSearch(searchText) {
  const { businessId } = useAccount();
  const isOnline = useIsOnline();
  const text = useDebouncedValue(searchText);
  const searchKeys = listSearchKeys(text);
  const list = useList(getCustomerSearchQuery(businessId, searchKeys));
  const savedCustomers = useSelector(
    (state) => (isOnline ? [] : selectSavedCustomers(state, businessId)),
    shallowEqual,
  );
  const savedAt = useSelector((state) => selectOldestSavedAt(state, businessId, savedCustomers));
  const rows = (isOnline ? list.rows : savedCustomers).filter((row) => matchesSearch(row, text));

  // The query returns candidates, so a page without a match does not mean that there is none.
  const isInconclusive = isOnline && list.status === "ready" && list.hasMore && rows.length === 0;
  const needsNextPage = isInconclusive && list.rows.length < MAX_AUTOMATIC_CANDIDATE_COUNT;
  const { loadMore } = list;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  const search = { ...list, rows, isSearching: searchKeys.length > 0 };
  if (isInconclusive) {
    const status = needsNextPage || list.isLoadingMore ? "loading" : "ready";
    return { ...search, status, hasMore: false, isInconclusive };
  }
  if (isOnline) return search;
  return {
    ...search,
    status: "ready",
    hasMore: false,
    savedAt,
    savedCustomerCount: savedCustomers.length,
  };
}
