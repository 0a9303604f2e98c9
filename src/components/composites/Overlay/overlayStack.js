import { useEffect, useId, useSyncExternalStore } from "react";

// Ids of the open sheets and dialogs, in opening order. Only the last one is exposed to screen
// readers: Android has no modal flag, so everything under it has to hide itself.
let overlayIds = [];
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setOverlayIds(nextIds) {
  overlayIds = nextIds;
  listeners.forEach((listener) => listener());
}

export function useIsOverlayOpen() {
  return useSyncExternalStore(subscribe, () => overlayIds.length > 0);
}

/** Registers an overlay while `isActive`, and returns whether a later one covers it. */
export function useOverlayRegistration(isActive) {
  const id = useId();
  useEffect(() => {
    if (!isActive) return undefined;
    setOverlayIds([...overlayIds, id]);
    return () => setOverlayIds(overlayIds.filter((otherId) => otherId !== id));
  }, [id, isActive]);
  return useSyncExternalStore(subscribe, () => overlayIds.includes(id) && overlayIds.at(-1) !== id);
}
