import { isValidElement } from "react";
import EmptyState from "../EmptyState";
import SkeletonList from "../SkeletonList";

/** What a query shows while it has nothing to render. `empty` is EmptyState props or an element. */
export default function QueryFallback({ query, skeleton, empty }) {
  switch (query.status) {
    case "loading":
      return skeleton === undefined ? <SkeletonList /> : skeleton;
    case "unavailable":
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Not available offline"
          message="This hasn’t been saved to your device yet. It will load when you’re back online."
        />
      );
    case "error":
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="We couldn’t load this"
          message={query.error?.message}
          action={{
            label: "Retry",
            icon: "refresh",
            variant: "tonal",
            onPress: () => query.retry(),
          }}
        />
      );
    default:
      return !empty || isValidElement(empty) ? empty : <EmptyState {...empty} />;
  }
}
