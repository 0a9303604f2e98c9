import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel?, destructive? })`, which resolves
 * to whether the user confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
