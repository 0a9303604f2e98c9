import { getSummaryPath } from "../queries";
import { useAccount } from "./useAccount";
import { useDocument } from "./useDocument";

const EMPTY_SUMMARY = {};

/** `useDocument` of the business's totals. `data` is never null; an absent total is zero. */
export function useSummary() {
  const { businessId } = useAccount();
  const summary = useDocument(businessId && getSummaryPath(businessId));
  return { ...summary, data: summary.data ?? EMPTY_SUMMARY };
}
