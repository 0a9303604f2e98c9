import { getBlockerProps } from "../getBlockerProps";
import { OFFLINE_BLOCKER } from "../requestErrors";
import { useIsOnline } from "./useIsOnline";

/**
 * Returns the `disabled` and `hint` props of a control that opens a screen for a write. An inactive
 * subscription leaves it enabled, since that screen links to the subscription.
 */
export function useOfflineProps() {
  return getBlockerProps(useIsOnline() ? null : OFFLINE_BLOCKER);
}
