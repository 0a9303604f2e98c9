import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel?, destructive? })`, which resolves
 * to whether the user confirmed, or to null if they dismissed the dialog without choosing.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
