import { useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { findAccessBlocker } from "sentby-functions/contracts/access.js";
import { useServices } from "../../services/ServicesContext";
import { showSnackbar } from "../overlaySlice";
import { OFFLINE_BLOCKER, UNEXPECTED_ERROR } from "../requestErrors";
import { useAccount } from "./useAccount";
import { useIsOnline } from "./useIsOnline";

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks a write that the user starts. `sendRequest(input)` resolves to a result or rejects with a
 * request error. `execute` resolves to `{ result }` or `{ error }`, or to `{}` for a press that is
 * ignored because the previous one is pending. `blocker` covers the access level and subscription
 * in `contract`, and then being offline.
 */
export function useRequest(sendRequest, contract = { access: "signedIn" }) {
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [state, setState] = useState(IDLE_STATE);
  const isPendingRef = useRef(false);
  const lastArgumentsRef = useRef([]);

  async function execute(input = {}, options = {}) {
    if (isPendingRef.current) return {};
    isPendingRef.current = true;
    lastArgumentsRef.current = [input, options];
    setState({ isPending: true, error: null });

    const { result, error } = await sendRequest(input).then(
      (value) => ({ result: value }),
      (cause) => ({ error: "isRetryable" in cause ? cause : UNEXPECTED_ERROR }),
    );
    isPendingRef.current = false;
    setState({ isPending: false, error: error ?? null });
    if (error) return { error };

    const { successMessage, onSuccess } = options;
    const message = typeof successMessage === "function" ? successMessage(result) : successMessage;
    if (message) {
      haptics.notifySuccess();
      dispatch(showSnackbar(message));
    }
    await onSuccess?.(result);
    return { result };
  }

  return {
    ...state,
    blocker: findAccessBlocker(contract, account) ?? (isOnline ? null : OFFLINE_BLOCKER),
    execute,
    retry: () => execute(...lastArgumentsRef.current),
    reset: () => setState((currentState) => ({ ...currentState, error: null })),
  };
}
