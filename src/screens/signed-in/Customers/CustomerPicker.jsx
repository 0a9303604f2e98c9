import { useState } from "react";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import PagedList from "../../../components/composites/PagedList";
import Section from "../../../components/composites/Section";
import Notice from "../../../components/primitives/Notice";
import SearchField from "../../../components/primitives/SearchField";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import CustomerRow from "./CustomerRow";
import { getRecentCustomersQuery } from "./queries";
import { useCustomerSearch } from "./useCustomerSearch";

const NO_CUSTOMERS_STATE = {
  icon: "people-outline",
  title: "No customers yet",
  message: "People you add or ask for a review will be listed here.",
};

const NO_MATCH_STATE = {
  icon: "search-outline",
  title: "No one matches",
  message: "Try the start of a name, a few digits of a phone number, or an email.",
};

const NO_MATCH_YET_STATE = {
  icon: "search-outline",
  title: "No match so far",
  message: "Many customers match part of this. Type more of it, or keep searching.",
};

function OfflineSearchNotice({ savedCustomerCount }) {
  const savedText = formatCount(savedCustomerCount, "customer");
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={`Searching only the ${savedText} saved on this phone. Go online to search everyone.`}
    />
  );
}

/**
 * A search field above a paged list of customers, for a `Screen` with `scroll={false}`. Without
 * search text it lists `query` (recent customers by default) under `title`. `intro` goes above the
 * field and `actions` below it. `empty` and `noMatch` override props of the two empty states.
 * Rows get `row`, `selected`, `onSelect` (called with the customer) and `rowProps`.
 */
export default function CustomerPicker({
  onSelect,
  selectedId,
  excludedId,
  query,
  title = "Recent customers",
  detail,
  titleAction,
  searchLabel = "Name, phone or email",
  onSearchTextChange,
  intro,
  actions,
  empty,
  noMatch,
  rowComponent = CustomerRow,
  rowProps,
}) {
  const { businessId } = useAccount();
  const [searchText, setSearchText] = useState("");
  const defaultList = useList(query ?? getRecentCustomersQuery(businessId));
  const search = useCustomerSearch(searchText);
  const { isSearching, savedCustomerCount } = search;
  const list = isSearching ? search : defaultList;
  const rows = list.rows.filter(({ id }) => id !== excludedId);

  const noMatchState = search.isInconclusive
    ? { ...NO_MATCH_YET_STATE, action: { label: "Keep searching", onPress: search.loadMore } }
    : { ...NO_MATCH_STATE, ...noMatch };

  function changeSearchText(text) {
    setSearchText(text);
    onSearchTextChange?.(text);
  }

  const header = (
    <>
      {intro}
      <SearchField label={searchLabel} value={searchText} onChangeText={changeSearchText} />
      {actions}
      {isSearching && savedCustomerCount !== undefined ? (
        <OfflineSearchNotice savedCustomerCount={savedCustomerCount} />
      ) : null}
      {rows.length > 0 ? (
        <Section
          title={isSearching ? "Matches" : title}
          detail={isSearching ? null : detail}
          action={titleAction}
        />
      ) : null}
    </>
  );

  return (
    <PagedList
      grouped
      list={{ ...list, rows }}
      header={header}
      rowComponent={rowComponent}
      rowProps={{ onSelect, ...rowProps }}
      selectedId={selectedId}
      empty={isSearching ? noMatchState : { ...NO_CUSTOMERS_STATE, ...empty }}
    />
  );
}
