import { useRequest } from "./useRequest";

/** Tracks progress and failure of `runAction`, which uses the device and so also works offline. */
export function useDeviceAction(runAction) {
  return { ...useRequest(runAction), blocker: null };
}
