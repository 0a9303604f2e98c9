import { useEffect } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { listSearchKeys, matchesSearch } from "sentby-functions/contracts/customerSearch.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useIsOnline } from "../../../store/hooks/useIsOnline";
import { useList } from "../../../store/hooks/useList";
import { getCollectionPath } from "../../../store/queries";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { getCustomerSearchQuery } from "./queries";

function selectSavedCustomers({ savedData }, businessId) {
  const pathPrefix = `${getCollectionPath(businessId, "customers")}/`;
  return Object.entries(savedData.documents)
    .filter(([path, document]) => path.startsWith(pathPrefix) && document?.erased === false)
    .map(([, customer]) => customer)
    .sort((first, second) => first.nameKey.localeCompare(second.nameKey));
}

/**
 * Returns a `useList` result with the customers that match `searchText`, and `isSearching`, which
 * is false for text with nothing to search for. Offline, it searches the customers saved on the
 * phone, and `savedCustomerCount` says how many those are.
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
  const rows = (isOnline ? list.rows : savedCustomers).filter((row) => matchesSearch(row, text));

  // The query returns candidates, so a page without a match does not mean that there is none.
  const needsNextPage = isOnline && list.status === "ready" && list.hasMore && rows.length === 0;
  const { loadMore } = list;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  const search = { ...list, rows, isSearching: searchKeys.length > 0 };
  if (isOnline) return needsNextPage ? { ...search, status: "loading" } : search;
  return { ...search, status: "ready", hasMore: false, savedCustomerCount: savedCustomers.length };
}
