import { listSuggestionKeys } from "sentby-functions/contracts/customerSearch.js";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import CustomerPicker from "./CustomerPicker";
import { getCustomerSuggestionsQuery } from "./queries";

/** A `CustomerPicker` that starts with the customers who share a word with `similarTo`, if any. */
export default function SuggestedCustomerPicker({ similarTo, ...pickerProps }) {
  const { businessId } = useAccount();
  const query = getCustomerSuggestionsQuery(businessId, listSuggestionKeys(similarTo));
  const { status, rows } = useList(query);
  // A failed query offers Retry. Recent customers in its place would look like "no one is similar".
  const isLoadingOrFailed = status === "loading" || status === "error";
  const mayHaveSuggestions =
    query !== null && (isLoadingOrFailed || rows.some(({ id }) => id !== pickerProps.excludedId));
  const suggestionProps = mayHaveSuggestions && { query, title: "Suggestions" };
  return <CustomerPicker {...pickerProps} {...suggestionProps} />;
}
