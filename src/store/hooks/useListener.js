import { onSnapshot } from "firebase/firestore";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { DEFAULT_TIMEOUT_MS } from "sentby-functions/contracts/limits.js";
import { selectCanRead, selectHasNetwork } from "../connectionSlice";
import { TIMEOUT_ERROR, UNEXPECTED_ERROR } from "../requestErrors";
import { confirmSaved } from "../savedDataSlice";

/**
 * Listens to the reference or query from `buildTarget` while `key` is set and the app can read, and
 * again whenever `key` or `rowLimit` changes. `onServerSnapshot` never receives a snapshot from
 * Firestore's cache, which is empty offline. The SDK shares one subscription between equal targets.
 */
export function useListener({ key, rowLimit, buildTarget, onServerSnapshot }) {
  const dispatch = useDispatch();
  const hasNetwork = useSelector(selectHasNetwork);
  const canRead = useSelector(selectCanRead);
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [failure, setFailure] = useState(null);
  const getTarget = useEffectEvent(buildTarget);
  const handleServerSnapshot = useEffectEvent((snapshotKey, snapshot) => {
    // Between a render and its effect cleanup, the previous target can still deliver.
    if (snapshotKey === key) onServerSnapshot(snapshot);
  });

  useEffect(() => {
    if (!key || !hasNetwork) return undefined;
    let isInSync = false;
    const startTimer = () => setTimeout(setFailure, DEFAULT_TIMEOUT_MS, { key, ...TIMEOUT_ERROR });
    let timer = startTimer();

    function endSync() {
      if (isInSync) dispatch(confirmSaved({ key, savedAt: Date.now() }));
      isInSync = false;
    }

    function handleSnapshot(snapshot) {
      if (snapshot.metadata.fromCache) {
        if (isInSync) timer = startTimer();
        endSync();
        return;
      }
      clearTimeout(timer);
      isInSync = true;
      setFailure(null);
      handleServerSnapshot(key, snapshot);
    }

    function handleError() {
      clearTimeout(timer);
      endSync();
      setFailure({ key, ...UNEXPECTED_ERROR });
    }

    const options = { includeMetadataChanges: true };
    // The timeout also covers the wait for Auth, which a network that does not answer prolongs.
    const unsubscribe = canRead
      ? onSnapshot(getTarget(), options, handleSnapshot, handleError)
      : null;
    return () => {
      unsubscribe?.();
      clearTimeout(timer);
      endSync();
      setFailure(null);
    };
  }, [key, rowLimit, hasNetwork, canRead, attemptNumber, dispatch]);

  const retry = useCallback(() => setAttemptNumber((number) => number + 1), []);
  return { error: failure?.key === key ? failure : null, retry };
}
