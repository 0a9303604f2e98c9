import { useConfirm } from "./useConfirm";
import { useOperation } from "../../../store/hooks/useOperation";

/** `useOperation` with `confirmAndExecute(dialog, input, options)`; `dialog` is for `useConfirm`. */
export function useConfirmedOperation(operationName) {
  const operation = useOperation(operationName);
  const confirm = useConfirm();

  async function confirmAndExecute(dialog, input, options) {
    if (await confirm(dialog)) await operation.execute(input, options);
  }

  return { ...operation, confirmAndExecute };
}
