import QueryFallback from "../QueryFallback";
import { useReportSavedAt } from "../Screen/savedAt";

const DEFAULT_MISSING_STATE = {
  icon: "search-outline",
  title: "This is no longer here",
  message: "It may have been removed.",
};

/** Calls `children(data)` once `query` has data, and shows the query's other states until then. */
export default function QueryBoundary({
  query,
  skeleton,
  missing = DEFAULT_MISSING_STATE,
  children,
}) {
  const hasData = query.status === "ready" && query.data !== null && query.data !== undefined;
  useReportSavedAt(hasData ? query.savedAt : null);
  return hasData ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} skeleton={skeleton} empty={missing} />
  );
}
