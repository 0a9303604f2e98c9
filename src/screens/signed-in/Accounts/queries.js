import { useSelector } from "react-redux";
import { useAccount } from "../../../store/hooks/useAccount";
import { getResultKey, useOperationQuery } from "../../../store/hooks/useOperationQuery";

const INPUT = {};
const RESULT_KEY = getResultKey("listAccounts", JSON.stringify(INPUT));

export function useAccountList() {
  return useOperationQuery("listAccounts", INPUT);
}

/** Saves the list again after the user creates or joins a business, so it is complete offline. */
export function useAccountListPrefetch() {
  const { businessId } = useAccount();
  const savedList = useSelector(({ savedData }) => savedData.results[RESULT_KEY]?.data);
  const isListed = savedList?.businesses.some((business) => business.businessId === businessId);
  useOperationQuery("listAccounts", businessId && !isListed ? INPUT : null);
}
