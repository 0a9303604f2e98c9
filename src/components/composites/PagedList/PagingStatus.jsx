import { useIsOnline } from "../../../store/hooks/useIsOnline";
import Button from "../../primitives/Button";
import Notice from "../../primitives/Notice";
import Spinner from "../../primitives/Spinner";
import Text from "../../primitives/Text";

/** The end of a list that has rows. The button pages for users who do not scroll by touch. */
export default function PagingStatus({ list }) {
  const isOnline = useIsOnline();

  // After a timeout the status stays "ready", but the next page loads only through a retry.
  if (list.status === "error" || (list.error && list.hasMore && isOnline)) {
    const retryAction = { label: "Retry", onPress: () => list.retry() };
    return <Notice tone="error" message="We couldn’t update this list." action={retryAction} />;
  }
  if (!list.hasMore && !list.isLoadingMore) return null;
  if (!isOnline) {
    return (
      <Text variant="caption" tone="secondary" align="center">
        More will load when you’re back online.
      </Text>
    );
  }
  if (list.isLoadingMore) return <Spinner label="Loading more" />;
  return <Button variant="text" label="Show more" onPress={() => list.loadMore()} />;
}
