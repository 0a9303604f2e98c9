import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { operationContracts } from "sentby-functions/contracts/operationContracts.js";
import { useServices } from "../../services/ServicesContext";
import { callOperation } from "../callFunction";
import { selectCanFetch } from "../connectionSlice";
import { getReadStatus } from "../getReadStatus";
import { saveResult } from "../savedDataSlice";
import { useAccount } from "./useAccount";
import { useIsOnline } from "./useIsOnline";

/** Returns the key of a query operation's result in `savedData.results`. */
export function getResultKey(operationName, inputJson) {
  return `${operationName}:${inputJson}`;
}

/**
 * Calls the read-only `operationName` on mount, on reconnect and on `retry`, unless `input` is
 * null, and returns its saved result meanwhile. A member operation gets the current `businessId`.
 */
export function useOperationQuery(operationName, input) {
  const services = useServices();
  const dispatch = useDispatch();
  const { businessId } = useAccount();
  const isOnline = useIsOnline();
  const canFetch = useSelector(selectCanFetch);
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [error, setError] = useState(null);

  const isMemberOperation = operationContracts[operationName].access !== "signedIn";
  const inputJson = input && JSON.stringify(isMemberOperation ? { businessId, ...input } : input);
  const resultKey = getResultKey(operationName, inputJson);
  const result = useSelector(({ savedData }) => savedData.results[resultKey]);

  useEffect(() => {
    if (!inputJson || !canFetch) return undefined;
    let isCurrent = true;
    callOperation(services, operationName, JSON.parse(inputJson)).then(
      (data) => isCurrent && dispatch(saveResult({ resultKey, data, savedAt: Date.now() })),
      (requestError) => isCurrent && setError(requestError),
    );
    return () => {
      isCurrent = false;
      setError(null);
    };
  }, [services, dispatch, operationName, inputJson, resultKey, canFetch, attemptNumber]);

  const retry = useCallback(() => setAttemptNumber((number) => number + 1), []);
  const status = getReadStatus({ hasData: result !== undefined, error, isOnline });
  return { data: result?.data ?? null, status, error, retry, savedAt: result?.savedAt };
}
