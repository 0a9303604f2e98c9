import Stack from "../../primitives/Stack";
import ListCard from "../ListCard";
import QueryFallback from "../QueryFallback";
import { useReportSavedAt } from "../Screen/savedAt";
import SkeletonList from "../SkeletonList";

/** A few rows of a `useList` result inside a scroll. Longer lists belong in `PagedList`. */
export default function ListPreview({
  list,
  rowComponent: RowComponent,
  rowProps,
  limit,
  grouped = true,
  empty,
}) {
  useReportSavedAt(list.savedAt);
  if (list.rows.length === 0) {
    return <QueryFallback query={list} skeleton={<SkeletonList rowCount={2} />} empty={empty} />;
  }
  const Container = grouped ? ListCard : Stack;
  return (
    <Container>
      {list.rows.slice(0, limit).map((row) => (
        <RowComponent key={row.id} row={row} {...rowProps} />
      ))}
    </Container>
  );
}
