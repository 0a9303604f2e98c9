import { getCollectionPath } from "../../../store/queries";
import { listMonths, MAX_MONTH_COUNT } from "./monthlySeries";

/** The documents of the last 12 months. Their ids are month keys, which sort by date. */
export function getMonthlyTotalsQuery({ businessId, timeZone }, now = Date.now()) {
  return {
    path: getCollectionPath(businessId, "monthlyTotals"),
    where: [["__name__", ">=", listMonths(now, timeZone)[0].key]],
    pageSize: MAX_MONTH_COUNT,
    // A month without a saved document is drawn as zero, so a partial prefetch would be wrong.
    prefetchRowCount: MAX_MONTH_COUNT,
  };
}
