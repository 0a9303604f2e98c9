import { useMemo, useState } from "react";
import { useOperationQuery } from "../../../store/hooks/useOperationQuery";
import { getUserPath } from "../../../store/queries";

export function getNotificationsQuery(userId) {
  return { path: `${getUserPath(userId)}/notifications`, orderBy: [["createdAt", "desc"]] };
}

/** The followed businesses in the shape of a `useList` result, plus `removeRow(id)`. */
export function useFollowedBusinesses() {
  const [page, setPage] = useState({ cursor: null, earlierRows: [] });
  const [removedIds, setRemovedIds] = useState([]);
  const { data, ...query } = useOperationQuery("listFollowedBusinesses", { cursor: page.cursor });

  const rows = useMemo(() => {
    const pageRows = (data?.businesses ?? []).map((row) => ({ ...row, id: row.businessId }));
    return [...page.earlierRows, ...pageRows].filter(({ id }) => !removedIds.includes(id));
  }, [data, page, removedIds]);

  return {
    ...query,
    rows,
    hasMore: Boolean(data?.nextCursor),
    isLoadingMore: page.cursor !== null && query.status === "loading",
    loadMore: () => setPage({ cursor: data.nextCursor, earlierRows: rows }),
    removeRow(id) {
      setRemovedIds((ids) => [...ids, id]);
      // Refreshes the saved copy, which the next visit shows first.
      query.retry();
    },
  };
}
